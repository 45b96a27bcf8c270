"""Sending invites.

No transaction is open while the email is sent. The checks and the rate limit commit before it, and
the invite is stored after it, so a failed delivery leaves no invite.
"""

from uuid import UUID

from sqlmodel import select

from quadrat.auth.caller import Caller
from quadrat.auth.models import Account
from quadrat.auth.rate_limit import enforce_hourly_limit
from quadrat.auth.tokens import TokenClaims
from quadrat.clock import get_utc_now
from quadrat.context import AppContext
from quadrat.errors import ApiError, ErrorCode
from quadrat.members.access import MANAGER_ROLES, lock_membership
from quadrat.members.access_log import record_access_event
from quadrat.members.models import Membership
from quadrat.members.schemas import AccessAction, InviteRequest, MembershipStatus
from quadrat.members.service import get_non_owner, replace_assignments, resolve_asset_ids
from quadrat.transactions import run_as_user

MAX_MEMBER_COUNT = 500


async def invite_member(
    context: AppContext, claims: TokenClaims, project_id: UUID, request: InviteRequest
) -> None:
    await run_as_user(context, claims, check_invite, project_id, request)
    await send_invite_mail(context, claims, request.email)
    await run_as_user(context, claims, store_invite, project_id, request)


async def resend_invite(
    context: AppContext, claims: TokenClaims, project_id: UUID, invite_id: UUID
) -> None:
    invite = await run_as_user(context, claims, lock_pending_invite, project_id, invite_id)
    await send_invite_mail(context, claims, invite.email)
    await run_as_user(context, claims, record_resend, project_id, invite_id)


def check_invite(caller: Caller, project_id: UUID, request: InviteRequest) -> set[UUID]:
    """Return the assets to assign, or raise ApiError if the invite cannot be stored."""
    lock_membership(caller, project_id, MANAGER_ROLES)

    query = select(Membership.email).where(Membership.project_id == project_id)
    member_emails = caller.session.exec(query).all()
    if request.email in member_emails:
        raise ApiError(ErrorCode.ALREADY_MEMBER, "email: already a member or invited")
    if len(member_emails) >= MAX_MEMBER_COUNT:
        raise ApiError(ErrorCode.MEMBER_LIMIT_REACHED, f"project has {MAX_MEMBER_COUNT} members")

    return resolve_asset_ids(caller.session, project_id, request)


def store_invite(caller: Caller, project_id: UUID, request: InviteRequest) -> None:
    asset_ids = check_invite(caller, project_id, request)
    invite = Membership(
        **request.model_dump(exclude={"asset_ids"}),
        project_id=project_id,
        status=MembershipStatus.INVITED,
        inviter_name=caller.get_account().get_name(),
    )
    caller.session.add(invite)
    caller.session.flush()
    replace_assignments(caller.session, invite.id, asset_ids)
    record_access_event(caller, project_id, AccessAction.INVITED, request.email, request)


def lock_pending_invite(caller: Caller, project_id: UUID, invite_id: UUID) -> Membership:
    lock_membership(caller, project_id, MANAGER_ROLES)
    invite = get_non_owner(caller.session, project_id, invite_id)
    if invite.status != MembershipStatus.INVITED:
        raise ApiError(ErrorCode.ALREADY_MEMBER, f"invite {invite_id} is already accepted")
    return invite


def record_resend(caller: Caller, project_id: UUID, invite_id: UUID) -> None:
    invite = lock_pending_invite(caller, project_id, invite_id)
    invite.added_at = get_utc_now()
    record_access_event(caller, project_id, AccessAction.INVITE_RESENT, invite.email)


async def send_invite_mail(context: AppContext, claims: TokenClaims, email: str) -> None:
    inviter = await run_as_user(context, claims, count_invite, context.settings.hourly_invite_limit)
    await context.mailer.send_mail(
        email,
        "You have been invited to a Quadrat project",
        f"{inviter.get_name()} ({inviter.email}) has invited you to a project in Quadrat.\n\n"
        "Open the Quadrat app and sign in with this email address to join.",
    )


def count_invite(caller: Caller, max_count: int) -> Account:
    """Count one email against the caller's hourly limit, and return the caller's account."""
    enforce_hourly_limit(caller.session, "invite", max_count)
    return caller.get_account()
