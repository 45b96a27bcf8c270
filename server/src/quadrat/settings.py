"""Configuration from environment variables. Secrets have no defaults."""

from typing import Annotated, Literal, Self

from pydantic import Field, PositiveFloat, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

# FastAPI runs handlers on 40 threads. With as many connections, the requests that wait for a row
# lock could occupy every thread, and the request that holds the lock could not finish.
MAX_DATABASE_POOL_SIZE = 32


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    # The only scheme that both SQLAlchemy and libpq accept.
    database_url: Annotated[str, Field(pattern=r"^postgresql://", repr=False)]


class Settings(DatabaseSettings):
    token_secret: Annotated[SecretStr, Field(min_length=32)]
    database_pool_size: Annotated[int, Field(ge=1, le=MAX_DATABASE_POOL_SIZE)] = 20
    hourly_sign_in_limit_per_email: PositiveInt = 10
    hourly_sign_in_limit_per_address: PositiveInt = 300
    hourly_invite_limit: PositiveInt = 100


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="smtp_")

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str
    timeout_s: PositiveFloat = 10

    @model_validator(mode="after")
    def check_credentials(self) -> Self:
        if (self.username is None) != (self.password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


class S3Settings(EnvironmentSettings):
    """boto3 reads the credentials and region from its usual AWS_* variables."""

    model_config = SettingsConfigDict(env_prefix="s3_")

    bucket: str
    endpoint_url: str | None = None
