"""Structured logs. No event carries a code, a token or personal data."""

import traceback
from typing import TypedDict

import structlog


class ErrorDescription(TypedDict):
    error_type: str
    stack: list[str]


def configure_logging(min_level: int) -> None:
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso", utc=True),
            structlog.processors.JSONRenderer(),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(min_level),
    )


def describe_error(error: BaseException) -> ErrorDescription:
    """Return the type and stack of error. Its message is omitted, as it may quote user input."""
    frames = traceback.extract_tb(error.__traceback__)
    return {
        "error_type": type(error).__name__,
        "stack": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
    }
