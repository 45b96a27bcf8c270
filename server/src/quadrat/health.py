from http import HTTPStatus

from fastapi import APIRouter
from sqlmodel import select

from quadrat.dependencies import SystemSessionDep
from quadrat.models import ServerState

router = APIRouter(tags=["health"])


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
async def check_liveness() -> None:
    """Succeed while the process serves requests. The app uses this as its reachability URL."""


@router.get("/health/ready", status_code=HTTPStatus.NO_CONTENT)
def check_readiness(session: SystemSessionDep) -> None:
    """Succeed when the database is reachable and migrated."""
    session.exec(select(ServerState.epoch)).one()
