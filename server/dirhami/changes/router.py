from typing import Annotated

from fastapi import APIRouter, Query, WebSocket

from dirhami.changes import service
from dirhami.changes.schemas import ChangePage
from dirhami.changes.websocket import serve_websocket
from dirhami.web.dependencies import Context, UserId

router = APIRouter(tags=["changes"])

MAX_CURSOR = 2**53
MAX_PAGE_ROWS = 1000


@router.get("/changes", operation_id="changes.list")
async def list_changes(
    context: Context,
    user_id: UserId,
    cursor: Annotated[int, Query(ge=0, le=MAX_CURSOR)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_ROWS)] = MAX_PAGE_ROWS,
) -> ChangePage:
    """Lists the records changed after cursor. A page exceeds limit only to complete a write."""
    async with context.database.read_snapshot() as session:
        return await service.list_changes(session, user_id, cursor, limit, context.get_today())


@router.websocket("/ws")
async def stream_change_seq(websocket: WebSocket, context: Context) -> None:
    await serve_websocket(websocket, context)
