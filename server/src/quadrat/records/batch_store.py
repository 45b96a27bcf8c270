"""Writes the rows of a batch plan, with one statement for each kind of row."""

from operator import attrgetter

from sqlalchemy import TextClause, text
from sqlmodel import Session, func, select

from quadrat.clock import get_utc_now
from quadrat.database import build_uuid_array, join_values
from quadrat.members.models import Membership
from quadrat.members.schemas import AssetScope
from quadrat.records.batch_plan import BatchPlan
from quadrat.records.batch_state import RecordVersion
from quadrat.records.schemas import Collection

# The fields of RecordVersion. The request schema allows a comma in none of them.
COLUMN_TYPES = {
    "id": "uuid",
    "collection": "text",
    "asset_id": "uuid",
    "sample_id": "uuid",
    "created_by": "uuid",
    "updated_at": "bigint",
    "deleted": "boolean",
    "key_version": "integer",
    "code_hash": "text",
    "write_id": "uuid",
    "change_seq": "bigint",
    "ciphertext": "text",
    "is_superseded": "boolean",
}
COLUMN_ARRAYS = ", ".join(
    f"CAST(string_to_array(:{name}, ',', '') AS {sql_type}[])"
    for name, sql_type in COLUMN_TYPES.items()
)
RECORD_COLUMNS = """
    id, project_id, collection, asset_id, sample_id, created_by, updated_by, updated_at,
    received_at, deleted, key_version, code_hash, write_id, change_seq, ciphertext
"""
VERSIONS = f"""(
    SELECT *, :project_id AS project_id, :updated_by AS updated_by, :received_at AS received_at
    FROM unnest({COLUMN_ARRAYS}) AS batch ({", ".join(COLUMN_TYPES)})
) v"""

INSERT_RECORDS = text(f"""
    INSERT INTO record ({RECORD_COLUMNS}) SELECT {RECORD_COLUMNS} FROM {VERSIONS}
""")
INSERT_REVISIONS = text(f"""
    INSERT INTO record_revision ({RECORD_COLUMNS}, is_superseded)
    SELECT {RECORD_COLUMNS}, is_superseded FROM {VERSIONS}
""")
COPY_TO_REVISIONS = text("""
    INSERT INTO record_revision SELECT *, false AS is_superseded FROM record
    WHERE id = ANY (CAST(string_to_array(:ids, ',') AS uuid[]))
""")
UPDATE_RECORDS = text(f"""
    UPDATE record
    SET updated_by = v.updated_by, updated_at = v.updated_at, received_at = v.received_at,
        deleted = v.deleted, key_version = v.key_version, code_hash = v.code_hash,
        write_id = v.write_id, change_seq = v.change_seq, ciphertext = v.ciphertext
    FROM {VERSIONS}
    WHERE record.id = v.id
""")


def store_plan(session: Session, membership: Membership, plan: BatchPlan) -> None:
    inserts = list(plan.inserts.values())
    if membership.asset_scope == AssetScope.ASSIGNED:
        asset_ids = build_uuid_array(
            row.id for row in inserts if row.collection == Collection.ASSET
        )
        session.exec(select(func.assign_new_assets(membership.project_id, asset_ids)))

    if plan.updates:
        session.connection().execute(COPY_TO_REVISIONS, {"ids": join_values(plan.updates)})

    write_rows(session, membership, INSERT_RECORDS, inserts)
    write_rows(session, membership, UPDATE_RECORDS, list(plan.updates.values()))
    write_rows(session, membership, INSERT_REVISIONS, plan.revisions)


def write_rows(
    session: Session, membership: Membership, statement: TextClause, rows: list[RecordVersion]
) -> None:
    if not rows:
        return

    parameters = {
        "project_id": membership.project_id,
        "updated_by": membership.user_id,
        "received_at": get_utc_now(),
        **{name: join_values(map(attrgetter(name), rows)) for name in COLUMN_TYPES},
    }
    row_count = session.connection().execute(statement, parameters).rowcount
    # A policy filters the rows of an UPDATE without raising an error.
    if row_count != len(rows):
        raise RuntimeError(f"statement wrote {row_count} rows; expected {len(rows)}")
