"""Notices travel between workers by NOTIFY, which PostgreSQL delivers only on commit."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlmodel import Session, func, select

CHANNEL = "quadrat_notices"


class Notice(BaseModel):
    type: Literal["records", "access"]
    project_id: UUID
    # The project's change counter before and after the change. Unset in an access notice.
    since: int = 0
    cursor: int | None = None


def publish_records_notice(session: Session, project_id: UUID, since: int, cursor: int) -> None:
    publish_notice(
        session, Notice(type="records", project_id=project_id, since=since, cursor=cursor)
    )


def publish_access_notice(session: Session, project_id: UUID) -> None:
    publish_notice(session, Notice(type="access", project_id=project_id))


def publish_notice(session: Session, notice: Notice) -> None:
    session.exec(select(func.pg_notify(CHANNEL, notice.model_dump_json())))
