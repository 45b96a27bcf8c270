from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from quadrat.context import ContextDep
from quadrat.dependencies import CallerDep, ClaimsDep, ProjectId
from quadrat.members import access_log, invites, received_invites, service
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
async def invite_member(
    project_id: ProjectId, body: InviteRequest, claims: ClaimsDep, context: ContextDep
) -> None:
    await invites.invite_member(context, claims, project_id, body)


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
async def resend_invite(
    project_id: ProjectId, membership_id: MembershipId, claims: ClaimsDep, context: ContextDep
) -> None:
    await invites.resend_invite(context, claims, project_id, membership_id)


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
    received_invites.accept_invite(caller, membership_id, notifier)


@router.post("/invites/{membershipId}/decline", status_code=HTTPStatus.NO_CONTENT)
def decline_invite(membership_id: MembershipId, caller: CallerDep) -> None:
    received_invites.decline_invite(caller, membership_id)
