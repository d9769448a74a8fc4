"""The objects that one server process shares between requests."""

import hmac
from dataclasses import dataclass
from datetime import date, datetime

from dirhami.changes.notifications import ChangeListener
from dirhami.database.connection import Database
from dirhami.domain.dates import get_dubai_date
from dirhami.encryption import Keyring, parse_keyring
from dirhami.exports.limiter import ExportLimiter
from dirhami.services import Services
from dirhami.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    services: Services
    keyring: Keyring
    database: Database
    change_listener: ChangeListener
    export_limiter: ExportLimiter

    def get_now(self) -> datetime:
        return self.services.clock.get_now()

    def get_today(self) -> date:
        return get_dubai_date(self.get_now())

    def calculate_hash(self, purpose: str, value: bytes) -> bytes:
        """Return a keyed hash of value. Hashes for different purposes are unrelated."""
        key = self.settings.lookup_secret.get_secret_value().encode()
        return hmac.digest(key, purpose.encode() + b"\0" + value, "sha256")

    def calculate_email_hash(self, email: str) -> bytes:
        return self.calculate_hash("email", email.lower().encode())


def create_context(settings: Settings, services: Services) -> AppContext:
    """Connects lazily. The caller awaits database.close() when it is finished."""
    keyring = parse_keyring(settings.encryption_keys.get_secret_value())
    return AppContext(
        settings=settings,
        services=services,
        keyring=keyring,
        database=Database(settings.database_url, keyring, settings.database_pool_size),
        change_listener=ChangeListener(settings.database_url),
        export_limiter=ExportLimiter(),
    )
