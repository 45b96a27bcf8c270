from sqlmodel import col, delete

from quadrat.auth.accounts import notify_own_projects
from quadrat.auth.caller import Caller
from quadrat.auth.models import DeviceSession
from quadrat.errors import ApiError, ErrorCode
from quadrat.keys.models import AccountKey
from quadrat.keys.schemas import AccountKeyRequest
from quadrat.members.access import lock_own_memberships
from quadrat.members.access_log import record_access_event
from quadrat.members.approval_mail import ApprovalNotifier
from quadrat.members.schemas import AccessAction


def set_account_key(caller: Caller, request: AccountKeyRequest, notifier: ApprovalNotifier) -> None:
    """Store the first key or, with `is_reset`, a replacement. Earlier keys are retained."""
    session = caller.session
    account = caller.lock_account()
    if account.public_key == request.public_key:
        return

    is_replacement = account.public_key is not None
    is_earlier_key = session.get(AccountKey, (account.id, request.public_key)) is not None
    if is_earlier_key or (is_replacement and not request.is_reset):
        message = "account has a key; replacing it requires isReset and a new publicKey"
        raise ApiError(ErrorCode.ACCOUNT_KEY_EXISTS, message)

    account.public_key = request.public_key
    session.add(AccountKey(user_id=account.id, **request.model_dump(exclude={"is_reset"})))
    if not is_replacement:
        notify_own_projects(caller)
        return

    session.exec(delete(DeviceSession).where(col(DeviceSession.id) != caller.device_session_id))
    for membership in lock_own_memberships(caller):
        record_access_event(caller, membership.project_id, AccessAction.KEY_RESET)
        notifier.request_approval(caller, membership.project_id)
