from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.context import AppContext
from dirhami.errors import ErrorCode, NotFoundError
from dirhami.media.images import EncodedImage
from dirhami.media.models import MediaRow
from dirhami.media.schemas import Media


async def save_media(
    session: AsyncSession, context: AppContext, user_id: UUID, media_id: UUID, image: EncodedImage
) -> Media:
    """An existing media_id keeps its content, because issued invoices refer to their logo."""
    inserted_id = await session.scalar(
        insert(MediaRow)
        .values(
            user_id=user_id,
            id=media_id,
            content_type=image.content_type,
            byte_count=len(image.content),
            created_at=context.get_now(),
        )
        .on_conflict_do_nothing()
        .returning(MediaRow.id)
    )
    # The file is written before the commit, so a committed row always has its file.
    if inserted_id is not None:
        ciphertext = context.keyring.encrypt(image.content)
        await context.services.media_store.write(user_id, media_id, ciphertext)
    return Media(id=media_id, path=f"/media/{media_id}")


async def read_media(
    session: AsyncSession, context: AppContext, user_id: UUID, media_id: UUID
) -> EncodedImage:
    row = await session.get(MediaRow, (user_id, media_id))
    if row is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"id={media_id} is not in media")
    try:
        ciphertext = await context.services.media_store.read(user_id, media_id)
    except FileNotFoundError as error:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"media_id={media_id} has no file") from error
    return EncodedImage(context.keyring.decrypt(ciphertext), row.content_type)
