"""The authenticated user of a request, with the request's transaction."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Engine
from sqlmodel import Session, col, update

from quadrat.auth.models import Account, DeviceSession
from quadrat.auth.tokens import TokenClaims
from quadrat.clock import get_utc_now
from quadrat.database import begin_user_transaction
from quadrat.errors import ApiError, ErrorCode

SESSION_LIFETIME = timedelta(days=90)
LAST_USE_RESOLUTION = timedelta(minutes=10)


@dataclass(frozen=True)
class Caller:
    session: Session
    user_id: UUID
    device_session_id: UUID

    def get_account(self) -> Account:
        return require_account(self.session.get(Account, self.user_id))

    def lock_account(self) -> Account:
        """Block the account's deletion until commit. Call it before locking any project."""
        return require_account(self.session.get(Account, self.user_id, with_for_update=True))


def require_account(account: Account | None) -> Account:
    if account is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "account was deleted during the request")
    return account


@contextmanager
def authenticate_caller(engine: Engine, claims: TokenClaims) -> Iterator[Caller]:
    with begin_user_transaction(engine, claims.user_id) as session:
        now = get_utc_now()
        device_session = session.get(DeviceSession, claims.device_session_id)
        if device_session is None or now - device_session.last_used_at > SESSION_LIFETIME:
            raise ApiError(ErrorCode.UNAUTHENTICATED, "session is revoked or expired")

        if now - device_session.last_used_at > LAST_USE_RESOLUTION:
            is_current = col(DeviceSession.id) == device_session.id
            session.exec(update(DeviceSession).where(is_current).values(last_used_at=now))
            # Releases the row lock, which could deadlock with the locks that the request takes.
            session.commit()

        yield Caller(session, claims.user_id, claims.device_session_id)
