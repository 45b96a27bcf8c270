"""Run after restoring a backup. A new epoch makes each device resend what the server lost."""

from uuid import uuid4

from sqlalchemy import Engine
from sqlmodel import create_engine, update

from quadrat.database import begin_system_transaction
from quadrat.models import ServerState
from quadrat.settings import DatabaseSettings


def renew_epoch(engine: Engine) -> None:
    with begin_system_transaction(engine) as session:
        session.exec(update(ServerState).values(epoch=uuid4()))


if __name__ == "__main__":
    renew_epoch(create_engine(DatabaseSettings().database_url))
