from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from dirhami.schemas import OutputModel
from dirhami.web.dependencies import Context

router = APIRouter(tags=["health"])


class Health(OutputModel):
    status: Literal["ok"] = "ok"


@router.get("/health", operation_id="health.get")
async def get_health(context: Context) -> Health:
    """Responds with 503 when the database is unreachable."""
    async with context.database.read() as session:
        await session.execute(select(1))
    return Health()
