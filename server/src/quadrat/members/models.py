from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from quadrat.clock import get_utc_now
from quadrat.members.schemas import AccessAction, AssetScope, AuthorScope, MembershipStatus, Role
from quadrat.models import build_enum_field


class Membership(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    project_id: UUID
    user_id: UUID | None = None
    email: str
    role: Role = build_enum_field(Role)
    status: MembershipStatus = build_enum_field(MembershipStatus)
    asset_scope: AssetScope = build_enum_field(AssetScope)
    sample_scope: AuthorScope = build_enum_field(AuthorScope)
    edit_scope: AuthorScope = build_enum_field(AuthorScope)
    expires_at: datetime | None
    access_version: UUID = Field(default_factory=uuid4)
    inviter_name: str
    added_at: datetime = Field(default_factory=get_utc_now)

    def has_limited_view(self) -> bool:
        return self.asset_scope != AssetScope.ALL or self.sample_scope != AuthorScope.ALL


class AssetAssignment(SQLModel, table=True):
    __tablename__ = "asset_assignment"

    membership_id: UUID = Field(primary_key=True)
    asset_id: UUID = Field(primary_key=True)


class AccessEvent(SQLModel, table=True):
    __tablename__ = "access_event"

    id: int = Field(primary_key=True, sa_type=BigInteger)
    project_id: UUID
    action: AccessAction = build_enum_field(AccessAction)
    actor_id: UUID
    actor_name: str
    subject_name: str | None
    access: dict[str, str | None] | None = Field(sa_type=JSONB)
    assigned_asset_count: int | None
    created_at: datetime
