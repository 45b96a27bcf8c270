"""Decides which notices one member's socket receives."""

from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlmodel import select

from quadrat.auth.caller import Caller, authenticate_caller
from quadrat.auth.tokens import TokenClaims
from quadrat.clock import get_utc_now
from quadrat.context import AppContext
from quadrat.live.notices import Notice
from quadrat.members.access import require_membership
from quadrat.members.models import Membership
from quadrat.records.models import Record

HEARTBEAT_INTERVAL_S = 20

Result = TypeVar("Result")


class Subscription:
    def __init__(self, context: AppContext, claims: TokenClaims, project_id: UUID) -> None:
        self._context = context
        self._claims = claims
        self._project_id = project_id

    async def load_membership(self) -> Membership:
        """Raise ApiError if the session or the membership has ended."""
        return await self._run_query(lambda caller: require_membership(caller, self._project_id))

    async def is_visible(self, membership: Membership, notice: Notice) -> bool:
        if notice.type == "access" or not membership.has_limited_view():
            return True

        query = select(Record.id).where(
            Record.project_id == self._project_id, Record.change_seq > notice.since
        )
        record_id = await self._run_query(lambda caller: caller.session.scalar(query.limit(1)))
        return record_id is not None

    async def _run_query(self, query: Callable[[Caller], Result]) -> Result:
        def run_as_caller() -> Result:
            with authenticate_caller(self._context.engine, self._claims) as caller:
                return query(caller)

        async with self._context.connection_slots:
            return await run_in_threadpool(run_as_caller)


def get_idle_timeout_s(membership: Membership) -> float:
    """Return the time until the next heartbeat or the membership's expiry, whichever is first."""
    if membership.expires_at is None:
        return HEARTBEAT_INTERVAL_S
    return min(HEARTBEAT_INTERVAL_S, (membership.expires_at - get_utc_now()).total_seconds())
