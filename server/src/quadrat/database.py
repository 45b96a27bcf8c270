"""Transactions as the login role, or as a user under row-level security."""

from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Connection, Engine, Uuid, cast, event, text
from sqlalchemy.orm import SessionTransaction
from sqlmodel import Session, create_engine, func

from quadrat.settings import Settings

CONNECT_TIMEOUT_S = 5
SCHEDULED_JOB_CONNECTION_COUNT = 2

SESSION_SETTINGS = {
    # The policies inflate cost estimates enough to trigger JIT compilation of fast queries.
    "jit": "off",
    "timezone": "UTC",
    # A host that fails during a transaction must not hold a project's lock indefinitely.
    "idle_in_transaction_session_timeout": "60s",
    "lock_timeout": "30s",
}

SET_CALLER = text(
    "SELECT set_config('role', app_role, true), set_config('app.user_id', :user_id, true) "
    "FROM server_state"
)


class RestrictedSession(Session):
    """A session whose every transaction runs as the application role."""


@event.listens_for(RestrictedSession, "after_begin")
def set_caller(session: Session, _transaction: SessionTransaction, connection: Connection) -> None:
    connection.execute(SET_CALLER, {"user_id": str(session.info["user_id"])}).one()


def create_database_engine(settings: Settings) -> Engine:
    return create_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        max_overflow=SCHEDULED_JOB_CONNECTION_COUNT,
        pool_pre_ping=True,
        # The most recent connection has the prepared statements and cached plans.
        pool_use_lifo=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_S,
            "options": " ".join(f"-c {name}={value}" for name, value in SESSION_SETTINGS.items()),
        },
    )


@contextmanager
def begin_user_transaction(engine: Engine, user_id: UUID) -> Iterator[Session]:
    with RestrictedSession(engine, info={"user_id": user_id}, expire_on_commit=False) as session:
        yield session
        session.commit()


@contextmanager
def begin_system_transaction(engine: Engine) -> Iterator[Session]:
    """Bypass row-level security. Only for sign-in, scheduled jobs and operator commands."""
    with Session(engine, expire_on_commit=False) as session:
        yield session
        session.commit()


def join_values(values: Iterable[object]) -> str:
    """Return the input of `string_to_array(input, ',', '')`. No value may contain a comma.

    psycopg escapes a list parameter one element at a time in Python, which is much slower.
    """
    return ",".join(["" if value is None else str(value) for value in values])


def build_text_array(values: Iterable[object]) -> ColumnElement[Sequence[str]]:
    return func.string_to_array(join_values(values), ",")


def build_uuid_array(ids: Iterable[UUID | str]) -> ColumnElement[Sequence[UUID]]:
    """Return `ids` as one bind parameter; IN would bind each element separately."""
    return cast(build_text_array(ids), ARRAY(Uuid))
