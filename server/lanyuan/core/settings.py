from pathlib import Path
from typing import Annotated

from pydantic import Field, SecretStr, StringConstraints, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_MARKERS = ("change", "example", "placeholder", "replace", "secret", "development")

HttpAddress = Annotated[str, StringConstraints(pattern=r"^https?://\S+$")]


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=8, ge=1)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    secret_key: SecretStr
    public_base_url: HttpAddress
    uploads_directory: Path = Path("var/uploads")
    trusted_proxies: str = "127.0.0.1,::1"

    sms_gateway_url: HttpAddress | None = None
    sms_gateway_token: SecretStr | None = None

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_starttls: bool = True
    smtp_ssl: bool = False
    mail_from: str | None = None
    applications_email: str | None = None

    @field_validator("public_base_url")
    @classmethod
    def strip_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")


class ProductionSettings(Settings):
    """The settings of every production entry point. Placeholder secrets stop startup."""

    @field_validator("secret_key")
    @classmethod
    def reject_placeholder(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(marker in value.lower() for marker in PLACEHOLDER_MARKERS)
        ):
            raise ValueError(
                f"SECRET_KEY must be a random value of at least {MIN_SECRET_LENGTH} characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key


def load_production_settings() -> Settings:
    """Read the environment, or exit with one line for each variable that is not valid."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(lines)) from None
