"""Stores an ordered write batch: lock the project, load, decide in memory, write in bulk."""

from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import TextClause, text
from sqlmodel import Session, col, func, select, update

from quadrat.auth.caller import Caller
from quadrat.database import build_uuid_array
from quadrat.errors import ApiError, ErrorCode
from quadrat.keys.models import ProjectKeyState
from quadrat.live.notices import publish_records_notice
from quadrat.members.access import WRITER_ROLES, lock_membership
from quadrat.members.models import Membership
from quadrat.members.schemas import AssetScope
from quadrat.models import ServerState
from quadrat.projects.models import ProjectCounter
from quadrat.records.batch_plan import BatchPlan
from quadrat.records.batch_state import RecordVersion, load_batch_state
from quadrat.records.schemas import Collection, WriteBatchResponse, WriteRequest

INSERT_RECORDS = text("""
    INSERT INTO record
    SELECT * FROM json_populate_recordset(NULL::public.record, CAST(:rows AS json))
""")
INSERT_REVISIONS = text("""
    INSERT INTO record_revision
    SELECT * FROM json_populate_recordset(NULL::record_revision, CAST(:rows AS json))
""")
COPY_TO_REVISIONS = text("""
    INSERT INTO record_revision SELECT *, false AS is_superseded FROM record WHERE id = ANY (:ids)
""")
UPDATE_RECORDS = text("""
    UPDATE record
    SET updated_by = v.updated_by, updated_at = v.updated_at, received_at = v.received_at,
        deleted = v.deleted, key_version = v.key_version, code_hash = v.code_hash,
        write_id = v.write_id, change_seq = v.change_seq, ciphertext = v.ciphertext
    FROM json_populate_recordset(NULL::public.record, CAST(:rows AS json)) v
    WHERE record.id = v.id
""")


def push_writes(caller: Caller, project_id: UUID, writes: list[WriteRequest]) -> WriteBatchResponse:
    session = caller.session
    membership = lock_membership(caller, project_id, WRITER_ROLES)
    change_seq, key_version, server_epoch = session.exec(
        select(
            ProjectCounter.change_seq,
            ProjectKeyState.key_version,
            select(ServerState.epoch).scalar_subquery(),
        )
        .join(ProjectKeyState, col(ProjectKeyState.project_id) == ProjectCounter.project_id)
        .where(ProjectCounter.project_id == project_id)
    ).one()

    # A removed member holds the older keys, so a device that missed a rotation must encrypt again.
    if any(write.key_version != key_version for write in writes):
        raise ApiError(ErrorCode.KEY_VERSION_MISMATCH, f"keyVersion must be {key_version}")

    state = load_batch_state(session, project_id, writes)
    plan = BatchPlan(membership, caller.user_id, state, change_seq)
    results = plan.add_writes(writes)
    store_plan(session, membership, plan)

    if plan.change_seq > change_seq:
        counter = update(ProjectCounter).where(col(ProjectCounter.project_id) == project_id)
        session.exec(counter.values(change_seq=plan.change_seq))
        publish_records_notice(session, project_id, since=change_seq)

    return WriteBatchResponse(
        results=results,
        cursor_before=change_seq,
        cursor_after=plan.change_seq,
        server_epoch=server_epoch,
    )


def store_plan(session: Session, membership: Membership, plan: BatchPlan) -> None:
    inserts = list(plan.inserts.values())
    if membership.asset_scope == AssetScope.ASSIGNED:
        asset_ids = build_uuid_array(
            row.id for row in inserts if row.collection == Collection.ASSET
        )
        session.exec(select(func.assign_new_assets(membership.project_id, asset_ids)))

    if plan.updates:
        session.connection().execute(COPY_TO_REVISIONS, {"ids": list(plan.updates)})

    write_rows(session, INSERT_RECORDS, inserts)
    write_rows(session, UPDATE_RECORDS, list(plan.updates.values()))
    write_rows(session, INSERT_REVISIONS, plan.revisions)


def write_rows(session: Session, statement: TextClause, rows: list[RecordVersion]) -> None:
    if not rows:
        return

    row_count = session.connection().execute(statement, {"rows": to_json(rows).decode()}).rowcount
    # A policy filters the rows of an UPDATE without raising an error.
    if row_count != len(rows):
        raise RuntimeError(f"statement wrote {row_count} rows; expected {len(rows)}")
