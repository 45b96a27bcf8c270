"""Stores an ordered write batch: lock the project, load, decide in memory, write in bulk."""

from uuid import UUID

from sqlmodel import col, select, update

from quadrat.auth.caller import Caller
from quadrat.errors import ApiError, ErrorCode
from quadrat.keys.models import ProjectKeyState
from quadrat.live.notices import publish_records_notice
from quadrat.members.access import WRITER_ROLES, lock_membership
from quadrat.models import ServerState
from quadrat.projects.models import ProjectCounter
from quadrat.records.batch_plan import BatchPlan
from quadrat.records.batch_state import load_batch_state
from quadrat.records.batch_store import store_plan
from quadrat.records.schemas import WriteBatchResponse, WriteRequest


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
    plan = BatchPlan(membership, str(caller.user_id), state, change_seq)
    results = plan.add_writes(writes)
    store_plan(session, membership, plan)

    if plan.change_seq > change_seq:
        counter = update(ProjectCounter).where(col(ProjectCounter.project_id) == project_id)
        session.exec(counter.values(change_seq=plan.change_seq))
        publish_records_notice(session, project_id, since=change_seq, cursor=plan.change_seq)

    return WriteBatchResponse(
        results=results,
        cursor_before=change_seq,
        cursor_after=plan.change_seq,
        access_version=membership.access_version,
        server_epoch=server_epoch,
    )
