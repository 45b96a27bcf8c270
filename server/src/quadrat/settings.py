"""Configuration from environment variables. Secrets have no defaults."""

from typing import Annotated, Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    token_secret: Annotated[SecretStr, Field(min_length=32)]
    database_pool_size: int = 20
    hourly_sign_in_limit_per_email: int = 10
    hourly_sign_in_limit_per_address: int = 300
    hourly_invite_limit: int = 100


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="smtp_", hide_input_in_errors=True)

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str


class S3Settings(BaseSettings):
    """boto3 reads the credentials and region from its usual AWS_* variables."""

    model_config = SettingsConfigDict(env_prefix="s3_")

    bucket: str
    endpoint_url: str | None = None
