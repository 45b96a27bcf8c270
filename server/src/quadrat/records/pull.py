"""Reads a project's changes and a record's history."""

from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, select

from quadrat.auth.caller import Caller
from quadrat.errors import ApiError, ErrorCode
from quadrat.members.access import require_membership
from quadrat.records.models import Record, RecordRevision
from quadrat.records.schemas import RevisionResponse

MAX_PAGE_RECORD_COUNT = 5_000
MAX_REVISION_COUNT = 200
# A page ends after this much ciphertext per requested record, so `limit` also bounds its size.
PAGE_BYTES_PER_RECORD = 1024

# One statement, so the records, the counter and the access version come from one snapshot.
# PostgreSQL builds the JSON of ChangesResponse, which avoids a Python object per record.
SELECT_CHANGES = text("""
    WITH candidate AS (
        SELECT *, sum(octet_length(ciphertext)) OVER (ORDER BY change_seq) AS total_bytes
        FROM (
            SELECT * FROM record WHERE project_id = :project_id AND change_seq > :since
            ORDER BY change_seq LIMIT :max_count
        ) ordered
    ), page AS (
        SELECT coalesce(json_agg(envelope), '[]') AS records, max(change_seq) AS last_seq,
            count(*) = :max_count OR coalesce(max(total_bytes), 0) >= :max_bytes AS has_more
        FROM candidate, LATERAL (
            SELECT id, collection, asset_id AS "assetId", sample_id AS "sampleId",
                created_by AS "createdBy", updated_by AS "updatedBy", updated_at AS "updatedAt",
                deleted, key_version AS "keyVersion", code_hash IS NOT NULL AS "hasCodeHash",
                write_id AS "writeId", ciphertext
        ) envelope
        WHERE total_bytes - octet_length(candidate.ciphertext) < :max_bytes
    )
    SELECT CAST(row_to_json(response) AS text) FROM (
        SELECT records, has_more AS "hasMore",
            CASE WHEN has_more THEN last_seq ELSE counter.change_seq END AS cursor,
            counter.change_seq AS "latestCursor",
            access_version AS "accessVersion", epoch AS "serverEpoch"
        FROM page, server_state, project_counter counter JOIN membership USING (project_id)
        WHERE project_id = :project_id AND user_id = :user_id
    ) response
""")


def read_changes_json(caller: Caller, project_id: UUID, since: int, limit: int) -> str:
    parameters = {
        "project_id": project_id,
        "user_id": caller.user_id,
        "since": since,
        "max_count": limit,
        "max_bytes": limit * PAGE_BYTES_PER_RECORD,
    }
    changes_json: str | None = caller.session.connection().scalar(SELECT_CHANGES, parameters)
    if changes_json is None:
        raise ApiError(ErrorCode.PROJECT_NOT_FOUND, f"project {project_id} does not exist")
    return changes_json


def list_revisions(caller: Caller, project_id: UUID, record_id: UUID) -> list[RevisionResponse]:
    require_membership(caller, project_id)
    record = caller.session.get(Record, record_id)
    if record is None or record.project_id != project_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"record {record_id} does not exist")

    revisions = caller.session.exec(
        select(RecordRevision)
        .where(RecordRevision.id == record_id, RecordRevision.write_id != record.write_id)
        .order_by(col(RecordRevision.updated_at).desc(), col(RecordRevision.write_id).desc())
        .limit(MAX_REVISION_COUNT)
    )
    current = RecordRevision(**record.model_dump(), is_superseded=False)
    return [
        RevisionResponse(
            record=row.to_envelope(), received_at=row.received_at, is_superseded=row.is_superseded
        )
        for row in [current, *revisions]
    ]
