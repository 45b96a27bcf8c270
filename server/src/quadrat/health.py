from http import HTTPStatus
from uuid import uuid4

from fastapi import APIRouter
from sqlalchemy.exc import DataError, ProgrammingError
from sqlmodel import select

from quadrat.context import ContextDep
from quadrat.database import begin_user_transaction
from quadrat.dependencies import ConnectionSlotDep
from quadrat.errors import ApiError, ErrorCode, describe_database_error
from quadrat.models import ServerState

router = APIRouter(tags=["health"])


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
async def check_liveness() -> None:
    """Succeed while the process serves requests. The app uses this as its reachability URL."""


@router.get("/health/ready", status_code=HTTPStatus.NO_CONTENT)
def check_readiness(context: ContextDep, _slot: ConnectionSlotDep) -> None:
    """Succeed when the database is reachable and migrated."""
    try:
        # As the application role, which a backup does not contain and a restore can omit.
        with begin_user_transaction(context.engine, uuid4()) as session:
            session.exec(select(ServerState.epoch)).one()
    except (DataError, ProgrammingError) as error:
        message = f"schema or application role is missing: {describe_database_error(error.orig)}"
        raise ApiError(ErrorCode.DATABASE_UNAVAILABLE, message) from error
