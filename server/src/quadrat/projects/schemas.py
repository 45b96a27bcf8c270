from uuid import UUID

from pydantic import Field

from quadrat.keys.schemas import GrantRequest, GrantResponse, KeyCiphertext
from quadrat.members.schemas import OwnMembershipResponse, ReceivedInviteResponse
from quadrat.records.schemas import Envelope, WriteList
from quadrat.schemas import ApiModel


class ProjectCreateRequest(ApiModel):
    id: UUID
    approved_keys: KeyCiphertext
    grant: GrantRequest
    writes: WriteList = Field(description="The project record, whose id is `id`, and the fields.")


class ProjectResponse(ApiModel):
    id: UUID
    membership: OwnMembershipResponse
    record: Envelope
    key_version: int
    grants: list[GrantResponse] = Field(description="One per account key of the caller.")
    asset_count: int
    is_rotation_required: bool
    pending_approval_count: int = Field(description="0 unless the caller is an Owner or Admin.")


class ProjectsResponse(ApiModel):
    projects: list[ProjectResponse]
    invites: list[ReceivedInviteResponse]
    server_epoch: UUID
