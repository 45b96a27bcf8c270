"""Decides each write of a batch in order, with no I/O.

The permission checks mirror the database policies, because a policy violation would abort the
whole batch instead of rejecting one write.
"""

from uuid import UUID

from quadrat.clock import get_utc_now
from quadrat.members.access import MANAGER_ROLES
from quadrat.members.models import Membership
from quadrat.members.schemas import AssetScope, AuthorScope
from quadrat.records.batch_state import BatchState, RecordVersion
from quadrat.records.schemas import (
    Collection,
    WriteOperation,
    WriteRequest,
    WriteResult,
    WriteStatus,
)

MAX_SAMPLE_FIELD_COUNT = 100
MAX_RECORD_BYTES = 256 * 1024
MAX_RECORD_BASE64_LENGTH = (MAX_RECORD_BYTES + 2) // 3 * 4
SETTINGS_COLLECTIONS = (Collection.PROJECT, Collection.SAMPLE_FIELD)


class BatchPlan:
    def __init__(
        self, membership: Membership, user_id: UUID, state: BatchState, change_seq: int
    ) -> None:
        self.inserts: dict[UUID, RecordVersion] = {}
        self.updates: dict[UUID, RecordVersion] = {}
        self.revisions: list[RecordVersion] = []
        self.change_seq = change_seq

        self._project_id = membership.project_id
        self._is_manager = membership.role in MANAGER_ROLES
        self._reads_all_assets = membership.asset_scope == AssetScope.ALL
        self._edits_all = membership.edit_scope == AuthorScope.ALL
        self._user_id = user_id
        self._state = state
        self._received_at = get_utc_now()

    def add_write(self, write: WriteRequest) -> WriteResult:
        status = self._decide_write(write)
        asset = self._find_record(write.asset_id)
        is_live_sample = write.collection == Collection.SAMPLE and write.op != WriteOperation.DELETE
        is_asset_deleted = (
            status == WriteStatus.APPLIED and is_live_sample and asset is not None and asset.deleted
        )
        return WriteResult(
            write_id=write.write_id, status=status, is_asset_deleted=is_asset_deleted
        )

    def _decide_write(self, write: WriteRequest) -> WriteStatus:
        current = self._find_record(write.record_id)
        if current and (replay_status := self._get_replay_status(write, current)):
            return replay_status
        if not self._is_valid(write, current):
            return WriteStatus.INVALID
        if not self._is_permitted(write, current):
            return WriteStatus.FORBIDDEN

        version = self._build_version(write, current)
        if current and (write.updated_at, write.write_id) < (current.updated_at, current.write_id):
            version.is_superseded = True
            self._add_revision(version)
            return WriteStatus.SUPERSEDED

        self._replace_version(current, version)
        return self._claim_code(version, write.code_hash)

    def _find_record(self, record_id: UUID | None) -> RecordVersion | None:
        return self._state.records.get(record_id) if record_id else None

    def _get_replay_status(self, write: WriteRequest, current: RecordVersion) -> WriteStatus | None:
        if write.write_id == current.write_id:
            has_lost_code = write.code_hash and not current.code_hash and not current.deleted
            return WriteStatus.DUPLICATE_CODE if has_lost_code else WriteStatus.APPLIED

        is_superseded = self._state.revisions.get((write.record_id, write.write_id))
        if is_superseded is None:
            return None
        return WriteStatus.SUPERSEDED if is_superseded else WriteStatus.APPLIED

    def _is_valid(self, write: WriteRequest, current: RecordVersion | None) -> bool:
        if len(write.ciphertext) > MAX_RECORD_BASE64_LENGTH:
            return False
        if write.code_hash and write.collection != Collection.ASSET:
            return False
        # A field is archived, and a project is deleted through its own route.
        if write.op == WriteOperation.DELETE and write.collection in SETTINGS_COLLECTIONS:
            return False
        if current:
            identity = (current.collection, current.asset_id, current.sample_id)
            return identity == (write.collection, write.asset_id, write.sample_id)

        is_field = write.collection == Collection.SAMPLE_FIELD
        if is_field and self._state.field_count >= MAX_SAMPLE_FIELD_COUNT:
            return False
        return has_valid_ids(write, self._project_id) and self._has_valid_parents(write)

    def _has_valid_parents(self, write: WriteRequest) -> bool:
        """A missing parent is valid: after a server restore, its author may not have resent it."""
        asset = self._find_record(write.asset_id)
        if asset and asset.collection != Collection.ASSET:
            return False
        sample = self._find_record(write.sample_id)
        return not sample or (sample.collection, sample.asset_id) == (
            Collection.SAMPLE,
            write.asset_id,
        )

    def _is_permitted(self, write: WriteRequest, current: RecordVersion | None) -> bool:
        if not self._state.hidden_ids.isdisjoint(
            (write.record_id, write.asset_id, write.sample_id)
        ):
            return False
        if write.collection in SETTINGS_COLLECTIONS:
            return self._is_manager

        belongs_to_asset = write.collection in (Collection.SAMPLE, Collection.PHOTO)
        if (
            belongs_to_asset
            and not self._reads_all_assets
            and not self._find_record(write.asset_id)
        ):
            return False
        if current is None or self._edits_all:
            return True

        is_delete = write.op == WriteOperation.DELETE
        if is_delete and write.record_id in self._state.undeletable_asset_ids:
            return False
        return current.created_by == self._user_id

    def _build_version(self, write: WriteRequest, current: RecordVersion | None) -> RecordVersion:
        return RecordVersion(
            id=write.record_id,
            project_id=self._project_id,
            collection=write.collection,
            asset_id=write.asset_id,
            sample_id=write.sample_id,
            created_by=current.created_by if current else self._user_id,
            updated_by=self._user_id,
            updated_at=write.updated_at,
            received_at=self._received_at,
            deleted=write.op == WriteOperation.DELETE,
            key_version=write.key_version,
            code_hash=None,
            write_id=write.write_id,
            change_seq=self.change_seq,
            ciphertext=write.ciphertext,
        )

    def _add_revision(self, version: RecordVersion) -> None:
        self.revisions.append(version)
        self._state.revisions[version.id, version.write_id] = version.is_superseded

    def _replace_version(self, current: RecordVersion | None, version: RecordVersion) -> None:
        self.change_seq += 1
        version.change_seq = self.change_seq
        self._state.records[version.id] = version

        is_insert = current is None or version.id in self.inserts
        rows = self.inserts if is_insert else self.updates
        rows[version.id] = version

        if current:
            self._add_revision(current)
            if current.code_hash:
                self._state.used_code_hashes.discard(current.code_hash)
        elif version.collection == Collection.SAMPLE_FIELD:
            self._state.field_count += 1

    def _claim_code(self, version: RecordVersion, code_hash: str | None) -> WriteStatus:
        if code_hash is None or version.deleted:
            return WriteStatus.APPLIED
        if code_hash in self._state.used_code_hashes:
            return WriteStatus.DUPLICATE_CODE

        version.code_hash = code_hash
        self._state.used_code_hashes.add(code_hash)
        return WriteStatus.APPLIED


def has_valid_ids(write: WriteRequest, project_id: UUID) -> bool:
    has_no_parent = write.asset_id is None and write.sample_id is None
    match write.collection:
        case Collection.PROJECT:
            return has_no_parent and write.record_id == project_id
        case Collection.SAMPLE_FIELD | Collection.SHAPE:
            return has_no_parent
        case Collection.ASSET:
            return write.asset_id == write.record_id and write.sample_id is None
        case Collection.SAMPLE:
            return write.asset_id is not None and write.sample_id == write.record_id
        case Collection.PHOTO:
            return write.asset_id is not None
