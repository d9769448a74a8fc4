"""Recognition of a request that is resent because its response was lost."""

from dataclasses import dataclass

from sqlalchemy import ARRAY, Uuid, any_, literal

from dirhami.changes.record_tables import RECORD_MODELS
from dirhami.database.base import RecordRow
from dirhami.errors import ConflictError, ErrorCode
from dirhami.writes.models import IdempotencyKeyRow
from dirhami.writes.write import Write


@dataclass(frozen=True)
class IdempotentRequest:
    key: str
    request_hash: bytes


async def find_replayed_rows(write: Write, request: IdempotentRequest) -> list[RecordRow] | None:
    """Return the current state of the rows that request changed, or None if request is new."""
    stored = await write.session.get(IdempotencyKeyRow, (write.user.id, request.key))
    if stored is None:
        return None
    if stored.request_hash != request.request_hash:
        raise ConflictError(
            ErrorCode.IDEMPOTENCY_KEY_REUSED, "Idempotency-Key belongs to a different request"
        )
    record_ids = literal(stored.record_ids, ARRAY(Uuid))
    rows: list[RecordRow] = []
    for model in RECORD_MODELS:
        rows += await write.find_all(model, model.id == any_(record_ids))
    return rows


def store_request(write: Write, request: IdempotentRequest) -> None:
    write.session.add(
        IdempotencyKeyRow(
            user_id=write.user.id,
            key=request.key,
            request_hash=request.request_hash,
            record_ids=[row.id for row in write.changed_rows],
            created_at=write.now,
        )
    )
