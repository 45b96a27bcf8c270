from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel

from quadrat.models import build_enum_field
from quadrat.records.schemas import Collection, Envelope


class RecordColumns(SQLModel):
    id: UUID = Field(primary_key=True)
    project_id: UUID
    collection: Collection = build_enum_field(Collection)
    asset_id: UUID | None
    sample_id: UUID | None
    created_by: UUID
    updated_by: UUID
    updated_at: int = Field(sa_type=BigInteger)
    received_at: datetime
    deleted: bool
    key_version: int
    code_hash: str | None
    write_id: UUID
    change_seq: int = Field(sa_type=BigInteger)
    ciphertext: str

    def to_envelope(self) -> Envelope:
        return Envelope(**self.model_dump(), has_code_hash=self.code_hash is not None)


class Record(RecordColumns, table=True):
    pass


class RecordRevision(RecordColumns, table=True):
    __tablename__ = "record_revision"

    write_id: UUID = Field(primary_key=True)
    is_superseded: bool
