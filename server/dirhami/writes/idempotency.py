"""Recognition of a request that is resent because its response was lost."""

from dataclasses import dataclass

from sqlalchemy import ARRAY, Uuid, any_, bindparam, insert, literal, select

from dirhami.changes.record_tables import RECORD_MODELS
from dirhami.database.base import RecordRow
from dirhami.errors import ConflictError, ErrorCode
from dirhami.writes.models import IdempotencyKeyRow
from dirhami.writes.write import Write

SELECT_REQUEST = select(IdempotencyKeyRow.request_hash, IdempotencyKeyRow.record_ids).where(
    IdempotencyKeyRow.user_id == bindparam("user_id"), IdempotencyKeyRow.key == bindparam("key")
)
INSERT_REQUEST = insert(IdempotencyKeyRow)


@dataclass(frozen=True)
class IdempotentRequest:
    key: str
    request_hash: bytes


async def find_replayed_rows(write: Write, request: IdempotentRequest) -> list[RecordRow] | None:
    """Return the current state of the rows that request changed, or None if request is new."""
    parameters = {"user_id": write.user.id, "key": request.key}
    stored = (await write.connection.execute(SELECT_REQUEST, parameters)).first()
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


async def store_request(write: Write, request: IdempotentRequest) -> None:
    values = {
        "user_id": write.user.id,
        "key": request.key,
        "request_hash": request.request_hash,
        "record_ids": [row.id for row in write.changed_rows],
        "created_at": write.now,
    }
    await write.connection.execute(INSERT_REQUEST, values)
