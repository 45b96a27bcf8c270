from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from quadrat.keys.schemas import AccountKeyResponse
from quadrat.schemas import ApiModel

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
SingleLineName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=80, pattern=r"^[^\x00-\x1f]+$"
    ),
]


class CodeRequest(ApiModel):
    email: EmailAddress


class VerifyRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$")]
    device_name: SingleLineName = "Phone"


class LoginRequest(ApiModel):
    email: EmailAddress
    password: Annotated[str, Field(min_length=1, max_length=200)]
    device_name: SingleLineName = "Phone"


class PasswordRequest(ApiModel):
    password: Annotated[str, Field(min_length=10, max_length=200)]


class AccountUpdateRequest(ApiModel):
    display_name: SingleLineName


class AccountResponse(ApiModel):
    id: UUID
    email: str
    display_name: str | None
    has_password: bool
    keys: list[AccountKeyResponse]


class SignInResponse(ApiModel):
    token: str
    account: AccountResponse


class DeviceSessionResponse(ApiModel):
    id: UUID
    device_name: str
    created_at: datetime
    last_used_at: datetime
    is_current: bool
