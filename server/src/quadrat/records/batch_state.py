"""Loads everything that deciding a write batch needs, in a fixed number of queries."""

from dataclasses import dataclass, field, fields
from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, any_, cast
from sqlmodel import Session, col, func, select

from quadrat.database import build_text_array, build_uuid_array
from quadrat.records.models import Record, RecordRevision
from quadrat.records.schemas import Collection, WriteOperation, WriteRequest


@dataclass(slots=True)
class RecordHeader:
    """The columns that deciding a write needs. A batch's stored ciphertext can total 1 GB."""

    id: str
    collection: Collection
    asset_id: str | None
    sample_id: str | None
    created_by: str
    updated_at: int
    deleted: bool
    code_hash: str | None
    write_id: str


@dataclass(slots=True)
class RecordVersion(RecordHeader):
    """The columns that vary within a batch. Table models are too slow to construct in bulk."""

    key_version: int
    change_seq: int
    ciphertext: str
    is_superseded: bool = False


HEADER_COLUMNS = [getattr(Record, header_field.name) for header_field in fields(RecordHeader)]
SELECT_HEADERS = select(
    *(cast(column, Text) if isinstance(column.type, Uuid) else column for column in HEADER_COLUMNS)
)


@dataclass
class BatchState:
    records: dict[str, RecordHeader] = field(default_factory=dict)
    # Ids that exist outside the caller's scope, or in another project.
    hidden_ids: set[str] = field(default_factory=set)
    # is_superseded, by (record id, write id).
    revisions: dict[tuple[str, str], bool] = field(default_factory=dict)
    used_code_hashes: set[str] = field(default_factory=set)
    undeletable_asset_ids: set[str] = field(default_factory=set)
    field_count: int = 0


def load_batch_state(session: Session, project_id: UUID, writes: list[WriteRequest]) -> BatchState:
    state = BatchState()
    referenced_ids = {
        record_id
        for write in writes
        for record_id in (write.record_id, write.asset_id, write.sample_id)
        if record_id
    }
    existing_ids = load_ids(
        session, func.list_existing_record_ids(build_uuid_array(referenced_ids))
    )
    if existing_ids:
        state.records = load_records(session, project_id, existing_ids)
        state.hidden_ids = existing_ids - state.records.keys()

    if updates := [write for write in writes if write.record_id in state.records]:
        state.revisions = load_revisions(session, updates)

    if code_hashes := [write.code_hash for write in writes if write.code_hash]:
        query = select(func.list_used_code_hashes(project_id, build_text_array(code_hashes)))
        state.used_code_hashes = set(session.exec(query))

    if any(
        write.collection == Collection.ASSET and write.op == WriteOperation.DELETE
        for write in updates
    ):
        state.undeletable_asset_ids = load_ids(session, func.list_undeletable_asset_ids())

    if any(write.collection == Collection.SAMPLE_FIELD for write in writes):
        state.field_count = count_live_records(session, project_id, Collection.SAMPLE_FIELD)

    return state


def load_ids(session: Session, set_function: ColumnElement[UUID]) -> set[str]:
    return set(session.exec(select(cast(set_function, Text))))


def count_live_records(session: Session, project_id: UUID, collection: Collection) -> int:
    query = select(func.count()).where(
        Record.project_id == project_id, Record.collection == collection, ~col(Record.deleted)
    )
    return session.exec(query).one()


def load_records(
    session: Session, project_id: UUID, record_ids: set[str]
) -> dict[str, RecordHeader]:
    # As a WHERE condition, project_id lets the planner scan the whole project by another index.
    query = SELECT_HEADERS.add_columns(col(Record.project_id) == project_id).where(
        col(Record.id) == any_(build_uuid_array(record_ids))
    )
    rows = session.connection().execute(query)
    headers = (RecordHeader(*columns) for *columns, is_in_project in rows if is_in_project)
    return {header.id: header for header in headers}


def load_revisions(session: Session, writes: list[WriteRequest]) -> dict[tuple[str, str], bool]:
    rows = session.exec(
        select(RecordRevision.id, RecordRevision.write_id, RecordRevision.is_superseded).where(
            col(RecordRevision.id) == any_(build_uuid_array(write.record_id for write in writes))
        )
    )
    return {
        (str(record_id), str(write_id)): is_superseded
        for record_id, write_id, is_superseded in rows
    }
