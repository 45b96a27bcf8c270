"""Column helpers for the table models, and the server-wide state row.

The migrations define the constraints and policies. The models declare columns and primary keys.
"""

from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Enum
from sqlmodel import Field, SQLModel


def build_enum_field(enum_class: type[StrEnum]) -> Any:  # noqa: ANN401 (the type of Field)
    """Return a field that stores the values of `enum_class` in a text column."""
    values = [member.value for member in enum_class]
    return Field(sa_type=Enum(enum_class, native_enum=False, values_callable=lambda _: values))


class ServerState(SQLModel, table=True):
    __tablename__ = "server_state"

    id: bool = Field(primary_key=True)
    epoch: UUID
    app_role: str
