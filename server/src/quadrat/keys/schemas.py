from typing import Annotated
from uuid import UUID

from pydantic import Field

from quadrat.schemas import ApiModel, Base64Of32Bytes, Base64Text, KeyVersion

MAX_GRANT_COUNT = 500

KeyCiphertext = Annotated[Base64Text, Field(max_length=262_144)]


class AccountKeyRequest(ApiModel):
    public_key: Base64Of32Bytes
    encrypted_private_key: Annotated[Base64Text, Field(max_length=256)]
    is_reset: bool


class AccountKeyResponse(ApiModel):
    public_key: str
    encrypted_private_key: str
    is_current: bool


class GrantRequest(ApiModel):
    user_id: UUID
    public_key: Base64Of32Bytes
    ciphertext: KeyCiphertext


class GrantResponse(ApiModel):
    public_key: str
    key_version: int
    ciphertext: str


class MemberKey(ApiModel):
    user_id: UUID
    public_key: str


class ProjectKeysResponse(ApiModel):
    key_version: int
    revision: int
    approved_keys: str = Field(description="Encrypted under the data key at keyVersion.")
    is_rotation_required: bool
    member_keys: list[MemberKey] = Field(description="Current keys of active, unexpired members.")


class ProjectKeysRequest(ApiModel):
    expected_revision: Annotated[int, Field(ge=0, le=2**31 - 1)]
    key_version: KeyVersion
    approved_keys: KeyCiphertext
    grants: Annotated[list[GrantRequest], Field(min_length=1, max_length=MAX_GRANT_COUNT)]
