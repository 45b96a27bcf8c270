"""Run after restoring a backup. A new epoch makes each device resend what the server lost."""

from uuid import UUID, uuid4

from sqlalchemy import Engine
from sqlmodel import create_engine, update

from quadrat.database import begin_system_transaction
from quadrat.models import ServerState
from quadrat.settings import DatabaseSettings


def renew_epoch(engine: Engine) -> UUID:
    epoch = uuid4()
    with begin_system_transaction(engine) as session:
        session.exec(update(ServerState).values(epoch=epoch))
    return epoch


if __name__ == "__main__":
    print("server_epoch is now", renew_epoch(create_engine(DatabaseSettings().database_url)))
