from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dirhami.database.base import Base, OwnedRow


class SessionRow(OwnedRow):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class SignInCodeRow(Base):
    """The latest code of an email address, which may not have an account yet."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class RateLimitRow(Base):
    """The number of requests of one email address or client in the current window."""

    __tablename__ = "rate_limits"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
