from uuid import UUID

from sqlmodel import col, insert, select

from quadrat.auth.caller import Caller
from quadrat.live.notices import publish_access_notice
from quadrat.members.access import MANAGER_ROLES, require_membership
from quadrat.members.models import AccessEvent
from quadrat.members.schemas import (
    AccessAction,
    AccessEventResponse,
    MemberAccess,
    MemberAccessRequest,
)

PAGE_EVENT_COUNT = 100


def record_access_event(
    caller: Caller,
    project_id: UUID,
    action: AccessAction,
    subject_name: str | None = None,
    access: MemberAccessRequest | None = None,
) -> None:
    """Append to the access log, and notify the project's sockets when the transaction commits."""
    statement = insert(AccessEvent).values(
        project_id=project_id, action=action, subject_name=subject_name
    )
    if access:
        statement = statement.values(
            access=access.model_dump(mode="json", include=set(MemberAccess.model_fields)),
            assigned_asset_count=len(access.asset_ids),
        )
    # inline() omits RETURNING, which the read policy would reject for an Editor or Viewer.
    caller.session.exec(statement.inline())
    publish_access_notice(caller.session, project_id)


def list_access_events(
    caller: Caller, project_id: UUID, before_id: int | None
) -> list[AccessEventResponse]:
    require_membership(caller, project_id, MANAGER_ROLES)
    query = select(AccessEvent).where(AccessEvent.project_id == project_id)
    if before_id is not None:
        query = query.where(AccessEvent.id < before_id)

    events = caller.session.exec(query.order_by(col(AccessEvent.id).desc()).limit(PAGE_EVENT_COUNT))
    return [AccessEventResponse.model_validate(event) for event in events]
