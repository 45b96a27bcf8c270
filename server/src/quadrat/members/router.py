from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from quadrat.context import ContextDep
from quadrat.dependencies import CallerDep, ProjectId
from quadrat.members import access_log, invites, service
from quadrat.members.approval_mail import ApprovalNotifierDep
from quadrat.members.schemas import (
    AccessEventResponse,
    InviteRequest,
    MemberAccessRequest,
    MemberListResponse,
    TransferRequest,
)
from quadrat.schemas import MAX_SAFE_INTEGER

router = APIRouter(tags=["members"])

MembershipId = Annotated[UUID, Path(alias="membershipId")]


@router.get("/projects/{projectId}/members")
def list_members(project_id: ProjectId, caller: CallerDep) -> MemberListResponse:
    return service.list_members(caller, project_id)


@router.post("/projects/{projectId}/members", status_code=HTTPStatus.NO_CONTENT)
def invite_member(
    project_id: ProjectId, body: InviteRequest, caller: CallerDep, context: ContextDep
) -> None:
    invites.invite_member(caller, context, project_id, body)


@router.put("/projects/{projectId}/members/{membershipId}", status_code=HTTPStatus.NO_CONTENT)
def update_member(
    project_id: ProjectId, membership_id: MembershipId, body: MemberAccessRequest, caller: CallerDep
) -> None:
    service.update_member(caller, project_id, membership_id, body)


@router.delete("/projects/{projectId}/members/{membershipId}", status_code=HTTPStatus.NO_CONTENT)
def remove_member(project_id: ProjectId, membership_id: MembershipId, caller: CallerDep) -> None:
    service.remove_member(caller, project_id, membership_id)


@router.post(
    "/projects/{projectId}/members/{membershipId}/resend", status_code=HTTPStatus.NO_CONTENT
)
def resend_invite(
    project_id: ProjectId, membership_id: MembershipId, caller: CallerDep, context: ContextDep
) -> None:
    invites.resend_invite(caller, context, project_id, membership_id)


@router.post("/projects/{projectId}/transfer", status_code=HTTPStatus.NO_CONTENT)
def transfer_ownership(project_id: ProjectId, body: TransferRequest, caller: CallerDep) -> None:
    service.transfer_ownership(caller, project_id, body.membership_id)


@router.get("/projects/{projectId}/access-events")
def list_access_events(
    project_id: ProjectId,
    caller: CallerDep,
    before: Annotated[int | None, Query(ge=0, le=MAX_SAFE_INTEGER)] = None,
) -> list[AccessEventResponse]:
    """Return up to 100 events with an id below `before`, newest first."""
    return access_log.list_access_events(caller, project_id, before)


@router.post("/invites/{membershipId}/accept", status_code=HTTPStatus.NO_CONTENT)
def accept_invite(
    membership_id: MembershipId, caller: CallerDep, notifier: ApprovalNotifierDep
) -> None:
    invites.accept_invite(caller, membership_id, notifier)


@router.post("/invites/{membershipId}/decline", status_code=HTTPStatus.NO_CONTENT)
def decline_invite(membership_id: MembershipId, caller: CallerDep) -> None:
    invites.decline_invite(caller, membership_id)
