"""Notices travel between workers by NOTIFY, which PostgreSQL delivers only on commit."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlmodel import Session, func, select

CHANNEL = "quadrat_notices"


class Notice(BaseModel):
    type: Literal["records", "access"]
    project_id: UUID
    # The project's change counter before the change.
    since: int = 0


def publish_records_notice(session: Session, project_id: UUID, since: int) -> None:
    publish_notice(session, Notice(type="records", project_id=project_id, since=since))


def publish_access_notice(session: Session, project_id: UUID) -> None:
    publish_notice(session, Notice(type="access", project_id=project_id))


def publish_notice(session: Session, notice: Notice) -> None:
    session.exec(select(func.pg_notify(CHANNEL, notice.model_dump_json())))
