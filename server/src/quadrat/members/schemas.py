from datetime import UTC, datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator

from quadrat.auth.schemas import EmailAddress
from quadrat.schemas import ApiModel

MAX_ASSIGNED_ASSET_COUNT = 50_000
MIN_EXPIRY = datetime(2000, 1, 1, tzinfo=UTC)
MAX_EXPIRY = datetime(3000, 1, 1, tzinfo=UTC)


class Role(StrEnum):
    OWNER = auto()
    ADMIN = auto()
    EDITOR = auto()
    VIEWER = auto()


class MembershipStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()


class AssetScope(StrEnum):
    ALL = auto()
    ASSIGNED = auto()


class AuthorScope(StrEnum):
    ALL = auto()
    OWN = auto()


class AccessAction(StrEnum):
    PROJECT_CREATED = auto()
    INVITED = auto()
    INVITE_RESENT = auto()
    INVITE_REVOKED = auto()
    INVITE_ACCEPTED = auto()
    INVITE_DECLINED = auto()
    ACCESS_CHANGED = auto()
    KEY_APPROVED = auto()
    KEY_RESET = auto()
    KEY_ROTATED = auto()
    REMOVED = auto()
    LEFT = auto()
    OWNERSHIP_TRANSFERRED = auto()


class MemberAccess(ApiModel):
    role: Role
    asset_scope: AssetScope
    sample_scope: AuthorScope
    edit_scope: AuthorScope
    expires_at: Annotated[AwareDatetime, Field(ge=MIN_EXPIRY, le=MAX_EXPIRY)] | None


class MemberAccessRequest(MemberAccess):
    asset_ids: Annotated[list[UUID], Field(max_length=MAX_ASSIGNED_ASSET_COUNT)]

    @model_validator(mode="after")
    def check_role(self) -> Self:
        if self.role == Role.OWNER:
            raise ValueError("role cannot be owner; use a transfer")

        is_restricted = (
            self.asset_scope != AssetScope.ALL
            or self.sample_scope != AuthorScope.ALL
            or self.edit_scope != AuthorScope.ALL
            or self.expires_at is not None
        )
        if self.role == Role.ADMIN and is_restricted:
            raise ValueError("role admin requires every scope to be all, and no expiresAt")
        return self


class InviteRequest(MemberAccessRequest):
    email: EmailAddress


class TransferRequest(ApiModel):
    membership_id: UUID


class OwnMembershipResponse(MemberAccess):
    id: UUID
    user_id: UUID
    access_version: UUID


class MemberResponse(MemberAccess):
    id: UUID
    user_id: UUID | None = Field(description="Null until the invite is accepted.")
    email: str
    display_name: str | None
    status: MembershipStatus
    added_at: datetime
    asset_ids: list[UUID] = Field(description="Empty unless the caller manages or is this member.")
    public_key: str | None
    is_approved: bool = Field(description="True if publicKey has a grant of the newest data key.")
    is_key_changed: bool = Field(
        description="True if an earlier key of this member has a grant that the caller may read."
    )


class FormerMemberResponse(ApiModel):
    user_id: UUID
    display_name: str | None


class MemberListResponse(ApiModel):
    members: list[MemberResponse]
    former_members: list[FormerMemberResponse]


class ReceivedInviteResponse(MemberAccess):
    id: UUID
    project_id: UUID
    inviter_name: str
    added_at: datetime


class AccessEventResponse(ApiModel):
    id: int
    action: AccessAction
    actor_name: str
    subject_name: str | None
    access: MemberAccess | None
    assigned_asset_count: int | None
    created_at: datetime
