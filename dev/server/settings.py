"""Development settings. The secrets are public and protect nothing."""

import base64
import hashlib
from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from dirhami.settings import Settings

UNLIMITED_REQUEST_COUNT = 1_000_000


class DevEnvironment(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", extra="ignore")

    database_url: str = "postgresql://postgres:postgres@127.0.0.1:5432/dirhami"
    # All interfaces, so that a phone on the same network can connect.
    host: str = "0.0.0.0"
    port: int = 8000


def derive_secret(purpose: str) -> str:
    return base64.b64encode(hashlib.sha256(f"dirhami dev {purpose}".encode()).digest()).decode()


def create_settings(database_url: str, media_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        database_pool_size=5,
        media_directory=media_directory,
        session_secret=SecretStr(derive_secret("sessions")),
        lookup_secret=SecretStr(derive_secret("lookup")),
        encryption_keys=SecretStr(f"1:{derive_secret('encryption')}"),
        operator_email="operator@example.com",
        hourly_code_limit_per_email=UNLIMITED_REQUEST_COUNT,
        daily_code_limit_per_email=UNLIMITED_REQUEST_COUNT,
        hourly_code_limit_per_client=UNLIMITED_REQUEST_COUNT,
        hourly_verification_limit_per_client=UNLIMITED_REQUEST_COUNT,
    )
