from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, select

from quadrat.auth.caller import Caller
from quadrat.auth.rate_limit import enforce_hourly_limit
from quadrat.clock import get_utc_now
from quadrat.context import AppContext
from quadrat.errors import ApiError, ErrorCode
from quadrat.members.access import MANAGER_ROLES, lock_membership, require_membership
from quadrat.members.access_log import record_access_event
from quadrat.members.approval_mail import ApprovalNotifier
from quadrat.members.models import Membership
from quadrat.members.schemas import AccessAction, InviteRequest, MembershipStatus
from quadrat.members.service import get_non_owner, replace_assignments

MAX_MEMBER_COUNT = 500


def invite_member(
    caller: Caller, context: AppContext, project_id: UUID, request: InviteRequest
) -> None:
    # The email is sent before the lock is taken, so a slow SMTP server cannot block a push.
    require_membership(caller, project_id, MANAGER_ROLES)
    check_invitable(caller, project_id, request.email)
    send_invite_mail(caller, context, request.email)

    lock_membership(caller, project_id, MANAGER_ROLES)
    check_invitable(caller, project_id, request.email)
    invite = Membership(
        **request.model_dump(exclude={"asset_ids"}),
        project_id=project_id,
        status=MembershipStatus.INVITED,
        inviter_name=caller.get_account().get_name(),
    )
    caller.session.add(invite)
    caller.session.flush()
    replace_assignments(caller.session, invite, request)
    record_access_event(caller, project_id, AccessAction.INVITED, request.email, request)


def resend_invite(caller: Caller, context: AppContext, project_id: UUID, invite_id: UUID) -> None:
    require_membership(caller, project_id, MANAGER_ROLES)
    invite = get_non_owner(caller.session, project_id, invite_id)
    if invite.status != MembershipStatus.INVITED:
        raise ApiError(ErrorCode.ALREADY_MEMBER, f"invite {invite_id} is already accepted")

    invite.added_at = get_utc_now()
    record_access_event(caller, project_id, AccessAction.INVITE_RESENT, invite.email)
    send_invite_mail(caller, context, invite.email)


def list_received_invites(caller: Caller) -> Sequence[Membership]:
    query = select(Membership).where(
        Membership.email == caller.get_account().email,
        Membership.status == MembershipStatus.INVITED,
        col(Membership.expires_at).is_(None) | (col(Membership.expires_at) > func.now()),
    )
    return caller.session.exec(query.order_by(col(Membership.added_at))).all()


def accept_invite(caller: Caller, invite_id: UUID, notifier: ApprovalNotifier) -> None:
    project_id = get_received_invite(caller, invite_id).project_id
    record_access_event(caller, project_id, AccessAction.INVITE_ACCEPTED)
    caller.session.exec(select(func.accept_invite(invite_id)))
    notifier.request_approval(caller, project_id)


def decline_invite(caller: Caller, invite_id: UUID) -> None:
    invite = get_received_invite(caller, invite_id)
    record_access_event(caller, invite.project_id, AccessAction.INVITE_DECLINED)
    caller.session.delete(invite)


def get_received_invite(caller: Caller, invite_id: UUID) -> Membership:
    for invite in list_received_invites(caller):
        if invite.id == invite_id:
            return invite
    raise ApiError(ErrorCode.NOT_FOUND, f"invite {invite_id} does not exist")


def check_invitable(caller: Caller, project_id: UUID, email: str) -> None:
    query = select(Membership.email).where(Membership.project_id == project_id)
    member_emails = caller.session.exec(query).all()
    if email in member_emails:
        raise ApiError(ErrorCode.ALREADY_MEMBER, "email: already a member or invited")
    if len(member_emails) >= MAX_MEMBER_COUNT:
        raise ApiError(ErrorCode.MEMBER_LIMIT_REACHED, f"project has {MAX_MEMBER_COUNT} members")


def send_invite_mail(caller: Caller, context: AppContext, email: str) -> None:
    max_count = context.settings.hourly_invite_limit
    enforce_hourly_limit(caller.session, f"invite:{caller.user_id}", max_count)

    inviter = caller.get_account()
    context.mailer.send_mail(
        email,
        "You have been invited to a Quadrat project",
        f"{inviter.get_name()} ({inviter.email}) has invited you to a project in Quadrat.\n\n"
        "Open the Quadrat app and sign in with this email address to join.",
    )
