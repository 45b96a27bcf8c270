"""Decides each write of a batch in order, with no I/O.

The permission checks mirror the database policies, because a policy violation would abort the
whole batch instead of rejecting one write.
"""

from quadrat.members.access import MANAGER_ROLES
from quadrat.members.models import Membership
from quadrat.members.schemas import AssetScope, AuthorScope
from quadrat.records.batch_state import BatchState, RecordHeader, RecordVersion
from quadrat.records.schemas import (
    Collection,
    WriteOperation,
    WriteRequest,
    WriteResult,
    WriteStatus,
)
from quadrat.records.write_rules import SETTINGS_COLLECTIONS, has_valid_content, has_valid_ids

MAX_SAMPLE_FIELD_COUNT = 100


class BatchPlan:
    def __init__(
        self, membership: Membership, user_id: str, state: BatchState, change_seq: int
    ) -> None:
        self.inserts: dict[str, RecordVersion] = {}
        self.updates: dict[str, RecordVersion] = {}
        self.revisions: list[RecordVersion] = []
        self.change_seq = change_seq

        self._project_id = str(membership.project_id)
        self._is_manager = membership.role in MANAGER_ROLES
        self._reads_all_assets = membership.asset_scope == AssetScope.ALL
        self._edits_all = membership.edit_scope == AuthorScope.ALL
        self._user_id = user_id
        self._state = state

    def add_writes(self, writes: list[WriteRequest]) -> list[WriteResult]:
        results = [self._add_write(write) for write in writes]

        # A later write may have released the code, as when two assets swap codes.
        for write, result in zip(writes, results, strict=True):
            if result.status == WriteStatus.DUPLICATE_CODE:
                version = self._find_planned_version(write.record_id)
                if version and version.write_id == write.write_id:
                    result.status = self._claim_code(version, write.code_hash)
        return results

    def _add_write(self, write: WriteRequest) -> WriteResult:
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
            self.revisions.append(version)
            self._state.revisions[version.id, version.write_id] = True
            return WriteStatus.SUPERSEDED

        self._replace_version(current, version)
        return self._claim_code(version, write.code_hash)

    def _find_record(self, record_id: str | None) -> RecordHeader | None:
        return self._state.records.get(record_id) if record_id else None

    def _find_planned_version(self, record_id: str) -> RecordVersion | None:
        return self.inserts.get(record_id) or self.updates.get(record_id)

    def _get_replay_status(self, write: WriteRequest, current: RecordHeader) -> WriteStatus | None:
        if write.write_id == current.write_id:
            is_live_asset = current.collection == Collection.ASSET and not current.deleted
            has_lost_code = is_live_asset and write.code_hash and not current.code_hash
            return WriteStatus.DUPLICATE_CODE if has_lost_code else WriteStatus.APPLIED

        is_superseded = self._state.revisions.get((write.record_id, write.write_id))
        if is_superseded is None:
            return None
        return WriteStatus.SUPERSEDED if is_superseded else WriteStatus.APPLIED

    def _is_valid(self, write: WriteRequest, current: RecordHeader | None) -> bool:
        if not has_valid_content(write, current):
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

    def _is_permitted(self, write: WriteRequest, current: RecordHeader | None) -> bool:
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

    def _build_version(self, write: WriteRequest, current: RecordHeader | None) -> RecordVersion:
        return RecordVersion(
            id=write.record_id,
            collection=write.collection,
            asset_id=write.asset_id,
            sample_id=write.sample_id,
            created_by=current.created_by if current else self._user_id,
            updated_at=write.updated_at,
            deleted=write.op == WriteOperation.DELETE,
            key_version=write.key_version,
            code_hash=None,
            write_id=write.write_id,
            change_seq=self.change_seq,
            ciphertext=write.ciphertext,
        )

    def _replace_version(self, current: RecordHeader | None, version: RecordVersion) -> None:
        self.change_seq += 1
        version.change_seq = self.change_seq
        self._state.records[version.id] = version

        # A stored version is not added here: the database copies it to record_revision.
        if current and (planned_version := self._find_planned_version(version.id)):
            self.revisions.append(planned_version)

        is_insert = current is None or version.id in self.inserts
        rows = self.inserts if is_insert else self.updates
        rows[version.id] = version

        if current:
            self._state.revisions[current.id, current.write_id] = False
            if current.code_hash:
                self._state.used_code_hashes.discard(current.code_hash)
        elif version.collection == Collection.SAMPLE_FIELD:
            self._state.field_count += 1

    def _claim_code(self, version: RecordVersion, code_hash: str | None) -> WriteStatus:
        if code_hash is None or version.deleted or version.code_hash:
            return WriteStatus.APPLIED
        if code_hash in self._state.used_code_hashes:
            return WriteStatus.DUPLICATE_CODE

        version.code_hash = code_hash
        self._state.used_code_hashes.add(code_hash)
        return WriteStatus.APPLIED
