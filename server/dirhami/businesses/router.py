from fastapi import APIRouter

from dirhami.businesses import service
from dirhami.businesses.schemas import BusinessInput, CountersInput
from dirhami.changes.schemas import ChangeSet
from dirhami.web.dependencies import RequestWriter

router = APIRouter(prefix="/business", tags=["business"])


@router.put("", operation_id="business.save")
async def save_business(body: BusinessInput, writer: RequestWriter) -> ChangeSet:
    return await writer.run(service.save_business, body)


@router.post("/counters", operation_id="business.advanceCounters")
async def advance_counters(body: CountersInput, writer: RequestWriter) -> ChangeSet:
    """Skips the numbers that a database restore lost. A counter never decreases."""
    return await writer.run(service.advance_counters, body)
