"""Decides which notices one member's socket receives."""

from uuid import UUID

from sqlmodel import select

from quadrat.auth.caller import Caller
from quadrat.auth.tokens import TokenClaims
from quadrat.clock import get_utc_now
from quadrat.context import AppContext
from quadrat.errors import ApiError, ErrorCode
from quadrat.live.notices import Notice
from quadrat.members.access import require_membership
from quadrat.members.models import Membership
from quadrat.records.models import Record
from quadrat.transactions import run_as_user


class Subscription:
    def __init__(self, context: AppContext, claims: TokenClaims, project_id: UUID) -> None:
        self._context = context
        self._claims = claims
        self._project_id = project_id

    async def load_membership(self) -> Membership:
        """Raise ApiError if the session or the membership has ended."""
        return await run_as_user(self._context, self._claims, require_membership, self._project_id)

    async def is_visible(self, membership: Membership, notice: Notice) -> bool:
        if notice.type == "access" or not membership.has_limited_view():
            return True
        return await run_as_user(self._context, self._claims, has_visible_change, notice)


def has_visible_change(caller: Caller, notice: Notice) -> bool:
    query = select(Record.id).where(
        Record.project_id == notice.project_id, Record.change_seq > notice.since
    )
    return caller.session.scalar(query.limit(1)) is not None


def limit_to_expiry(timeout_s: float, membership: Membership) -> float:
    """Shorten `timeout_s` to the membership's expiry, or raise ApiError if that has passed."""
    if membership.expires_at is None:
        return timeout_s

    remaining_s = (membership.expires_at - get_utc_now()).total_seconds()
    if remaining_s <= 0:
        raise ApiError(ErrorCode.PROJECT_NOT_FOUND, f"membership {membership.id} has expired")
    return min(timeout_s, remaining_s)
