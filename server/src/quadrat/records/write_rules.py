"""The checks of one write that depend on neither the caller nor the rest of the batch."""

from quadrat.records.batch_state import RecordHeader
from quadrat.records.schemas import Collection, WriteOperation, WriteRequest

MAX_RECORD_BYTES = 256 * 1024
MAX_RECORD_BASE64_LENGTH = (MAX_RECORD_BYTES + 2) // 3 * 4
# The end of the year 9999.
MAX_DEVICE_TIME_MS = 253_402_300_799_999
SETTINGS_COLLECTIONS = (Collection.PROJECT, Collection.SAMPLE_FIELD)


def has_valid_content(write: WriteRequest, current: RecordHeader | None) -> bool:
    if len(write.ciphertext) > MAX_RECORD_BASE64_LENGTH:
        return False
    if write.code_hash and write.collection != Collection.ASSET:
        return False
    # A field is archived, and a project is deleted through its own route.
    if write.op == WriteOperation.DELETE and write.collection in SETTINGS_COLLECTIONS:
        return False

    # An edit is at least 1 ms later than the version that it replaces. If a record could reach the
    # schema's maximum updatedAt, each batch with an edit of it would fail validation as a whole.
    if write.updated_at > MAX_DEVICE_TIME_MS:
        return current is not None and write.updated_at <= current.updated_at + 1
    return True


def has_valid_ids(write: WriteRequest, project_id: str) -> bool:
    if (write.record_id == project_id) != (write.collection == Collection.PROJECT):
        return False

    has_no_parent = write.asset_id is None and write.sample_id is None
    match write.collection:
        case Collection.PROJECT | Collection.SAMPLE_FIELD | Collection.SHAPE:
            return has_no_parent
        case Collection.ASSET:
            return write.asset_id == write.record_id and write.sample_id is None
        case Collection.SAMPLE:
            return (
                write.asset_id not in (None, write.record_id) and write.sample_id == write.record_id
            )
        case Collection.PHOTO:
            return (
                write.asset_id not in (None, write.record_id) and write.sample_id != write.record_id
            )
