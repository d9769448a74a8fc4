from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Form, Response, UploadFile

from dirhami.media import service
from dirhami.media.images import normalize_image
from dirhami.media.schemas import Media
from dirhami.web.dependencies import Context, UserId

router = APIRouter(prefix="/media", tags=["media"])

BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}


@router.post("", operation_id="media.upload")
async def upload_media(
    context: Context,
    user_id: UserId,
    file: UploadFile,
    id: Annotated[UUID | None, Form()] = None,
) -> Media:
    """Stores a JPEG, PNG or WebP image. Media is immutable, so repeating an id changes nothing."""
    image = await normalize_image(await file.read())
    async with context.database.begin() as session:
        return await service.save_media(session, context, user_id, id or uuid4(), image)


@router.get(
    "/{id}",
    operation_id="media.get",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": BINARY_CONTENT, "image/png": BINARY_CONTENT}}},
)
async def get_media(id: UUID, context: Context, user_id: UserId) -> Response:
    async with context.database.read() as session:
        image = await service.read_media(session, context, user_id, id)
    headers = {"X-Content-Type-Options": "nosniff"}
    return Response(image.content, media_type=image.content_type, headers=headers)
