"""Everything outside the process and the database that the server touches."""

import secrets
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Protocol

from dirhami.mail import MailSender
from dirhami.media.store import MediaStore


class Clock(Protocol):
    def get_now(self) -> datetime:
        """Return the current instant, timezone-aware."""


class CodeGenerator(Protocol):
    def generate_code(self, email: str) -> str:
        """Return a six-digit sign-in code for email."""


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


class RandomCodeGenerator:
    def generate_code(self, email: str) -> str:
        return f"{secrets.randbelow(1_000_000):06d}"


@dataclass(frozen=True)
class Services:
    clock: Clock
    code_generator: CodeGenerator
    mail_sender: MailSender
    media_store: MediaStore
