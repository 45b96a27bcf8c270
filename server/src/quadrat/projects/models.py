from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel


class Project(SQLModel, table=True):
    id: UUID = Field(primary_key=True)
    owner_id: UUID | None
    owner_role: str
    created_at: datetime
    deleted_at: datetime | None


class ProjectCounter(SQLModel, table=True):
    __tablename__ = "project_counter"

    project_id: UUID = Field(primary_key=True)
    change_seq: int = Field(sa_type=BigInteger)
