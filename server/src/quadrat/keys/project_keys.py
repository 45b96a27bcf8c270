"""Grants of a project's keyring. The server stores them and cannot read them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, func, select

from quadrat.auth.caller import Caller
from quadrat.auth.models import Account
from quadrat.errors import ApiError, ErrorCode
from quadrat.keys.models import KeyGrant, ProjectKeyState
from quadrat.keys.schemas import GrantRequest, MemberKey, ProjectKeysRequest, ProjectKeysResponse
from quadrat.members.access import MANAGER_ROLES, lock_membership
from quadrat.members.access_log import record_access_event
from quadrat.members.models import Membership
from quadrat.members.schemas import AccessAction, Role

# (user_id, public_key)
KeyHolder = tuple[UUID, str]


def list_member_keys(session: Session, project_id: UUID) -> set[KeyHolder]:
    rows = session.exec(
        select(Account.id, Account.public_key)
        .join(Membership, col(Membership.user_id) == Account.id)
        .where(Membership.project_id == project_id)
        .where(col(Membership.expires_at).is_(None) | (col(Membership.expires_at) > func.now()))
    )
    return {(user_id, public_key) for user_id, public_key in rows if public_key}


def list_granted_keys(session: Session, state: ProjectKeyState) -> set[KeyHolder]:
    """Return the holders of the newest data key, including those who are no longer members."""
    rows = session.exec(
        select(KeyGrant.user_id, KeyGrant.public_key).where(
            KeyGrant.project_id == state.project_id, KeyGrant.key_version == state.key_version
        )
    )
    return {(user_id, public_key) for user_id, public_key in rows}


def list_grants(session: Session, project_id: UUID, user_id: UUID) -> Sequence[KeyGrant]:
    query = select(KeyGrant).where(KeyGrant.project_id == project_id, KeyGrant.user_id == user_id)
    return session.exec(query).all()


def get_project_keys(caller: Caller, project_id: UUID) -> ProjectKeysResponse:
    # The lock makes the revision, the members and the grants consistent with each other.
    lock_membership(caller, project_id, MANAGER_ROLES)
    state = caller.session.get_one(ProjectKeyState, project_id)
    member_keys = list_member_keys(caller.session, project_id)
    return ProjectKeysResponse(
        **state.model_dump(),
        is_rotation_required=bool(list_granted_keys(caller.session, state) - member_keys),
        member_keys=[MemberKey(user_id=user_id, public_key=key) for user_id, key in member_keys],
    )


def update_project_keys(caller: Caller, project_id: UUID, request: ProjectKeysRequest) -> None:
    """Approve keys or, when `key_version` increases, rotate."""
    session = caller.session
    membership = lock_membership(caller, project_id, MANAGER_ROLES)
    # Without the keyring, an update could only replace the project's keys with unusable ones.
    if membership.role != Role.OWNER and not list_grants(session, project_id, caller.user_id):
        raise ApiError(ErrorCode.FORBIDDEN, "an Admin who was never approved cannot change keys")

    state = session.get_one(ProjectKeyState, project_id)
    if request.expected_revision != state.revision or request.key_version < state.key_version:
        message = f"revision is {state.revision} and keyVersion is {state.key_version}"
        raise ApiError(ErrorCode.KEY_REVISION_CONFLICT, message)

    is_rotation = request.key_version > state.key_version
    if is_rotation and all(grant.user_id != caller.user_id for grant in request.grants):
        raise ApiError(ErrorCode.INVALID_REQUEST, "grants: a rotation must include the caller")

    store_grants(session, project_id, request.key_version, request.grants)
    state.key_version = request.key_version
    state.approved_keys = request.approved_keys
    state.revision += 1

    if is_rotation:
        record_access_event(caller, project_id, AccessAction.KEY_ROTATED)
        return
    for grant in request.grants:
        subject_name = session.get_one(Account, grant.user_id).get_name()
        record_access_event(caller, project_id, AccessAction.KEY_APPROVED, subject_name)


def store_grants(
    session: Session, project_id: UUID, key_version: int, grants: list[GrantRequest]
) -> None:
    member_keys = list_member_keys(session, project_id)
    for grant in grants:
        if (grant.user_id, grant.public_key) not in member_keys:
            message = f"grant for user {grant.user_id} is not for an active member's current key"
            raise ApiError(ErrorCode.KEY_REVISION_CONFLICT, message)

    # One row per holder: an upsert cannot change the same row twice.
    rows = {(grant.user_id, grant.public_key): grant.model_dump() for grant in grants}
    statement = insert(KeyGrant).values(project_id=project_id, key_version=key_version)
    upsert = statement.on_conflict_do_update(
        index_elements=["project_id", "user_id", "public_key"],
        set_={"key_version": key_version, "ciphertext": statement.excluded.ciphertext},
    )
    session.connection().execute(upsert, list(rows.values()))
