"""A signed-in user's profile, password and device sessions."""

from uuid import UUID

from passlib.context import CryptContext
from sqlmodel import Session, col, delete, select

from quadrat.auth.caller import Caller
from quadrat.auth.models import Account, AccountPassword, DeviceSession
from quadrat.auth.schemas import AccountResponse, DeviceSessionResponse
from quadrat.errors import ApiError, ErrorCode
from quadrat.keys.models import AccountKey
from quadrat.keys.schemas import AccountKeyResponse
from quadrat.live.notices import publish_access_notice
from quadrat.members.access import list_own_memberships, lock_own_memberships
from quadrat.members.access_log import record_access_event
from quadrat.members.schemas import AccessAction, Role

PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])


def build_account_response(session: Session, account: Account) -> AccountResponse:
    keys = session.exec(select(AccountKey).where(AccountKey.user_id == account.id))
    return AccountResponse(
        id=account.id,
        email=account.email,
        display_name=account.display_name,
        keys=[
            AccountKeyResponse(**key.model_dump(), is_current=key.public_key == account.public_key)
            for key in keys
        ],
        has_password=session.get(AccountPassword, account.id) is not None,
    )


def set_display_name(caller: Caller, display_name: str) -> None:
    account = caller.lock_account()
    account.display_name = display_name
    notify_own_projects(caller)


def set_password(caller: Caller, password: str) -> None:
    password_hash = PASSWORD_CONTEXT.hash(password)
    caller.lock_account()
    caller.session.merge(AccountPassword(user_id=caller.user_id, password_hash=password_hash))


def list_device_sessions(caller: Caller) -> list[DeviceSessionResponse]:
    query = select(DeviceSession).order_by(col(DeviceSession.last_used_at).desc())
    return [
        DeviceSessionResponse(**row.model_dump(), is_current=row.id == caller.device_session_id)
        for row in caller.session.exec(query)
    ]


def revoke_device_session(caller: Caller, device_session_id: UUID) -> None:
    statement = delete(DeviceSession).where(col(DeviceSession.id) == device_session_id)
    if caller.session.exec(statement).rowcount == 0:
        raise ApiError(ErrorCode.NOT_FOUND, f"session {device_session_id} does not exist")
    notify_own_projects(caller)


def delete_account(caller: Caller) -> None:
    # The locks prevent the caller from becoming an Owner after the check.
    account = caller.lock_account()
    memberships = lock_own_memberships(caller)
    if any(membership.role == Role.OWNER for membership in memberships):
        raise ApiError(ErrorCode.OWNS_PROJECTS, "account owns projects; transfer or delete them")

    for membership in memberships:
        record_access_event(caller, membership.project_id, AccessAction.LEFT)
    caller.session.delete(account)


def notify_own_projects(caller: Caller) -> None:
    """An access notice refreshes member lists, and makes each socket check its session again."""
    for membership in list_own_memberships(caller):
        publish_access_notice(caller.session, membership.project_id)
