from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from dirhami.errors import ErrorCode, RateLimitError

MAX_EXPORT_COUNT = 4
# The second is for a retry while the server still waits on a connection that the phone lost.
MAX_EXPORT_COUNT_PER_USER = 2


class ExportLimiter:
    """Bounds the export processes of one server process."""

    def __init__(self) -> None:
        self._user_ids: list[UUID] = []

    @contextmanager
    def reserve_slot(self, user_id: UUID) -> Iterator[None]:
        export_count, user_export_count = len(self._user_ids), self._user_ids.count(user_id)
        if export_count >= MAX_EXPORT_COUNT or user_export_count >= MAX_EXPORT_COUNT_PER_USER:
            raise RateLimitError(
                ErrorCode.RATE_LIMITED,
                f"export_count={export_count} or user_export_count={user_export_count} is at its "
                "limit",
            )
        self._user_ids.append(user_id)
        try:
            yield
        finally:
            self._user_ids.remove(user_id)
