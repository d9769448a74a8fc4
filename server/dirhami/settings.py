"""Configuration, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from dirhami.encryption import parse_keyring

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_CHARACTER_COUNT = 10
PLACEHOLDER_WORDS = ("change", "example", "password", "placeholder", "replace", "secret")


def check_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if (
        len(value) < MIN_SECRET_LENGTH
        or len(set(value)) < MIN_DISTINCT_CHARACTER_COUNT
        or any(word in value.lower() for word in PLACEHOLDER_WORDS)
    ):
        raise ValueError(
            f"must be at least {MIN_SECRET_LENGTH} random characters, not a placeholder; "
            "generate them with: openssl rand -base64 32"
        )
    return secret


def check_encryption_keys(encryption_keys: SecretStr) -> SecretStr:
    parse_keyring(encryption_keys.get_secret_value())
    return encryption_keys


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    database_pool_size: int = Field(default=10, ge=1)
    media_directory: Path
    # Signs session tokens. A new value signs every user out.
    session_secret: Annotated[SecretStr, AfterValidator(check_secret)]
    # Keys the hashes by which users are looked up, so it must never change.
    lookup_secret: Annotated[SecretStr, AfterValidator(check_secret)]
    # Comma-separated id:base64 pairs. The first key encrypts; every key decrypts.
    encryption_keys: Annotated[SecretStr, AfterValidator(check_encryption_keys)]
    # Receives the users' plan requests.
    operator_email: EmailStr
    hourly_code_limit_per_email: int = Field(default=6, ge=1)
    daily_code_limit_per_email: int = Field(default=10, ge=1)
    hourly_code_limit_per_client: int = Field(default=60, ge=1)
    hourly_verification_limit_per_client: int = Field(default=120, ge=1)


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    # "none" is for a relay on the same machine.
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: str
    timeout_seconds: float = 10
