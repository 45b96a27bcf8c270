"""Loads everything that deciding a write batch needs, in a fixed number of queries."""

from dataclasses import dataclass, field, fields
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, cast
from sqlmodel import Session, col, func, select

from quadrat.database import build_uuid_array
from quadrat.records.models import Record, RecordRevision
from quadrat.records.schemas import Collection, WriteOperation, WriteRequest


@dataclass(slots=True)
class RecordHeader:
    """The columns that deciding a write needs. A batch's stored ciphertext can total 1 GB."""

    id: UUID
    project_id: UUID
    collection: Collection
    asset_id: UUID | None
    sample_id: UUID | None
    created_by: UUID
    updated_at: int
    deleted: bool
    code_hash: str | None
    write_id: UUID


@dataclass(slots=True)
class RecordVersion(RecordHeader):
    """A row of record or record_revision. Table models are too slow to construct in bulk."""

    updated_by: UUID
    received_at: datetime
    key_version: int
    change_seq: int
    ciphertext: str
    is_superseded: bool = False


SELECT_HEADERS = select(*(getattr(Record, column.name) for column in fields(RecordHeader)))


@dataclass
class BatchState:
    records: dict[UUID, RecordHeader] = field(default_factory=dict)
    # Ids that exist outside the caller's scope, or in another project.
    hidden_ids: set[UUID] = field(default_factory=set)
    # is_superseded, by (record id, write id).
    revisions: dict[tuple[UUID, UUID], bool] = field(default_factory=dict)
    used_code_hashes: set[str] = field(default_factory=set)
    undeletable_asset_ids: set[UUID] = field(default_factory=set)
    field_count: int = 0


def load_batch_state(session: Session, project_id: UUID, writes: list[WriteRequest]) -> BatchState:
    state = BatchState()
    referenced_ids = {
        record_id
        for write in writes
        for record_id in (write.record_id, write.asset_id, write.sample_id)
        if record_id
    }
    existing_ids = set(
        session.exec(select(func.list_existing_record_ids(build_uuid_array(referenced_ids))))
    )
    if existing_ids:
        state.records = load_records(session, project_id, existing_ids)
        state.hidden_ids = existing_ids - state.records.keys()

    if updates := [write for write in writes if write.record_id in state.records]:
        state.revisions = load_revisions(session, updates)

    if code_hashes := [write.code_hash for write in writes if write.code_hash]:
        query = select(func.list_used_code_hashes(project_id, cast(code_hashes, ARRAY(Text))))
        state.used_code_hashes = set(session.exec(query))

    if any(
        write.collection == Collection.ASSET and write.op == WriteOperation.DELETE
        for write in updates
    ):
        state.undeletable_asset_ids = set(session.exec(select(func.list_undeletable_asset_ids())))

    if any(write.collection == Collection.SAMPLE_FIELD for write in writes):
        state.field_count = count_live_records(session, project_id, Collection.SAMPLE_FIELD)

    return state


def count_live_records(session: Session, project_id: UUID, collection: Collection) -> int:
    query = select(func.count()).where(
        Record.project_id == project_id, Record.collection == collection, ~col(Record.deleted)
    )
    return session.exec(query).one()


def load_records(
    session: Session, project_id: UUID, record_ids: set[UUID]
) -> dict[UUID, RecordHeader]:
    query = SELECT_HEADERS.where(col(Record.id) == any_(build_uuid_array(record_ids)))
    headers = (RecordHeader(*row) for row in session.connection().execute(query))
    return {header.id: header for header in headers if header.project_id == project_id}


def load_revisions(session: Session, writes: list[WriteRequest]) -> dict[tuple[UUID, UUID], bool]:
    rows = session.exec(
        select(RecordRevision.id, RecordRevision.write_id, RecordRevision.is_superseded).where(
            col(RecordRevision.id) == any_(build_uuid_array(write.record_id for write in writes))
        )
    )
    return {(record_id, write_id): is_superseded for record_id, write_id, is_superseded in rows}
