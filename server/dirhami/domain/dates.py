"""Calendar dates in Dubai, which govern due dates, report periods and monthly limits."""

from datetime import date, datetime, timedelta, timezone

# The UAE has no daylight saving time, so a fixed offset needs no time zone database.
DUBAI_TIME_ZONE = timezone(timedelta(hours=4))


def get_dubai_date(instant: datetime) -> date:
    """Return the calendar date in Dubai at `instant`, which must be timezone-aware."""
    if instant.tzinfo is None:
        raise ValueError(f"instant={instant.isoformat()} has no time zone")
    return instant.astimezone(DUBAI_TIME_ZONE).date()
