from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from quadrat.clock import get_utc_now


class Account(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str
    display_name: str | None = None
    public_key: str | None = None
    created_at: datetime = Field(default_factory=get_utc_now)

    def get_name(self) -> str:
        return self.display_name or self.email


class AccountPassword(SQLModel, table=True):
    __tablename__ = "account_password"

    user_id: UUID = Field(primary_key=True)
    password_hash: str


class DeviceSession(SQLModel, table=True):
    __tablename__ = "device_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID
    device_name: str
    created_at: datetime = Field(default_factory=get_utc_now)
    last_used_at: datetime = Field(default_factory=get_utc_now)


class SignInCode(SQLModel, table=True):
    __tablename__ = "sign_in_code"

    email: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int = 0
    expires_at: datetime


class RateLimit(SQLModel, table=True):
    __tablename__ = "rate_limit"

    key: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime
