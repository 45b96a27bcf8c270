"""Listing, accepting and declining the invites to the caller's email address."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, select

from quadrat.auth.caller import Caller
from quadrat.errors import ApiError, ErrorCode
from quadrat.members.access import lock_project
from quadrat.members.access_log import record_access_event
from quadrat.members.approval_mail import ApprovalNotifier
from quadrat.members.models import Membership
from quadrat.members.schemas import AccessAction, MembershipStatus


def list_received_invites(caller: Caller) -> Sequence[Membership]:
    query = select(Membership).where(
        Membership.email == caller.get_account().email,
        Membership.status == MembershipStatus.INVITED,
        col(Membership.expires_at).is_(None) | (col(Membership.expires_at) > func.now()),
    )
    return caller.session.exec(query.order_by(col(Membership.added_at))).all()


def accept_invite(caller: Caller, invite_id: UUID, notifier: ApprovalNotifier) -> None:
    project_id = lock_received_invite(caller, invite_id).project_id
    record_access_event(caller, project_id, AccessAction.INVITE_ACCEPTED)
    caller.session.exec(select(func.accept_invite(invite_id)))
    notifier.request_approval(caller, project_id)


def decline_invite(caller: Caller, invite_id: UUID) -> None:
    invite = lock_received_invite(caller, invite_id)
    record_access_event(caller, invite.project_id, AccessAction.INVITE_DECLINED)
    caller.session.delete(invite)


def lock_received_invite(caller: Caller, invite_id: UUID) -> Membership:
    caller.lock_account()
    lock_project(caller, get_received_invite(caller, invite_id).project_id)
    # The invite may have been revoked or answered during the wait for the lock.
    return get_received_invite(caller, invite_id)


def get_received_invite(caller: Caller, invite_id: UUID) -> Membership:
    for invite in list_received_invites(caller):
        if invite.id == invite_id:
            return invite
    raise ApiError(ErrorCode.NOT_FOUND, f"invite {invite_id} does not exist")
