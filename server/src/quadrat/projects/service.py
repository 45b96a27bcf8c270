from uuid import UUID

from sqlmodel import col, func, select

from quadrat.auth.caller import Caller
from quadrat.errors import ApiError, ErrorCode
from quadrat.keys.models import ProjectKeyState
from quadrat.keys.project_keys import list_granted_keys, list_grants, list_member_keys, store_grants
from quadrat.keys.schemas import GrantResponse
from quadrat.live.notices import publish_access_notice
from quadrat.members.access import MANAGER_ROLES, lock_membership
from quadrat.members.access_log import record_access_event
from quadrat.members.models import Membership
from quadrat.members.received_invites import list_received_invites
from quadrat.members.schemas import (
    AccessAction,
    OwnMembershipResponse,
    ReceivedInviteResponse,
    Role,
)
from quadrat.models import ServerState
from quadrat.projects.schemas import ProjectCreateRequest, ProjectResponse, ProjectsResponse
from quadrat.records.batch_state import count_live_records
from quadrat.records.models import Record
from quadrat.records.push import push_writes
from quadrat.records.schemas import Collection, WriteStatus


def create_project(caller: Caller, request: ProjectCreateRequest) -> None:
    session = caller.session
    caller.lock_account()
    is_created = session.exec(select(func.create_project(request.id, request.approved_keys))).one()
    if not is_created:
        raise ApiError(ErrorCode.PROJECT_EXISTS, f"project {request.id} already exists")

    store_grants(session, request.id, key_version=1, grants=[request.grant])
    record_access_event(caller, request.id, AccessAction.PROJECT_CREATED)

    results = push_writes(caller, request.id, request.writes).results
    has_project_record = any(write.collection == Collection.PROJECT for write in request.writes)
    if not has_project_record or any(result.status != WriteStatus.APPLIED for result in results):
        raise ApiError(ErrorCode.INVALID_REQUEST, "writes: must be valid and include the project")


def delete_project(caller: Caller, project_id: UUID) -> None:
    lock_membership(caller, project_id, [Role.OWNER])
    caller.session.exec(select(func.delete_project(project_id)))
    publish_access_notice(caller.session, project_id)


def list_projects(caller: Caller) -> ProjectsResponse:
    session = caller.session
    rows = session.exec(
        select(Membership, ProjectKeyState, Record)
        .join(ProjectKeyState, col(ProjectKeyState.project_id) == Membership.project_id)
        .join(Record, col(Record.id) == Membership.project_id)
        .where(Membership.user_id == caller.user_id)
        .order_by(col(Membership.added_at))
    ).all()
    return ProjectsResponse(
        projects=[build_project_response(caller, *row) for row in rows],
        invites=[
            ReceivedInviteResponse.model_validate(row) for row in list_received_invites(caller)
        ],
        server_epoch=session.exec(select(ServerState.epoch)).one(),
    )


def build_project_response(
    caller: Caller, membership: Membership, key_state: ProjectKeyState, record: Record
) -> ProjectResponse:
    session = caller.session
    project_id = membership.project_id
    grants = list_grants(session, project_id, caller.user_id)

    is_manager = membership.role in MANAGER_ROLES
    member_keys = list_member_keys(session, project_id) if is_manager else set()
    granted_keys = list_granted_keys(session, key_state) if is_manager else set()

    return ProjectResponse(
        id=project_id,
        membership=OwnMembershipResponse.model_validate(membership),
        record=record.to_envelope(),
        key_version=key_state.key_version,
        grants=[GrantResponse.model_validate(grant) for grant in grants],
        asset_count=count_live_records(session, project_id, Collection.ASSET),
        is_rotation_required=bool(granted_keys - member_keys),
        pending_approval_count=len(member_keys - granted_keys),
    )
