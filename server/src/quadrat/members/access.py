"""Role checks for routes. They give precise errors; the database policies are the enforcement."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import col, func, select

from quadrat.auth.caller import Caller
from quadrat.errors import ApiError, ErrorCode
from quadrat.members.models import Membership
from quadrat.members.schemas import Role

ALL_ROLES = tuple(Role)
WRITER_ROLES = (Role.OWNER, Role.ADMIN, Role.EDITOR)
MANAGER_ROLES = (Role.OWNER, Role.ADMIN)


def list_own_memberships(caller: Caller) -> Sequence[Membership]:
    """The policies exclude expired memberships and deleted projects."""
    query = select(Membership).where(Membership.user_id == caller.user_id)
    return caller.session.exec(query.order_by(col(Membership.added_at))).all()


def require_membership(
    caller: Caller, project_id: UUID, roles: Collection[Role] = ALL_ROLES
) -> Membership:
    membership = caller.session.exec(
        select(Membership).where(
            Membership.project_id == project_id, Membership.user_id == caller.user_id
        )
    ).one_or_none()
    if membership is None:
        raise ApiError(ErrorCode.PROJECT_NOT_FOUND, f"project {project_id} does not exist")
    if membership.role not in roles:
        message = f"role is {membership.role}; expected one of: {', '.join(roles)}"
        raise ApiError(ErrorCode.FORBIDDEN, message)
    return membership


def lock_project(caller: Caller, project_id: UUID) -> None:
    caller.session.exec(select(func.lock_project(project_id)))
    # Rows that were loaded before the lock may have changed during the wait.
    caller.session.expire_all()


def lock_own_memberships(caller: Caller) -> Sequence[Membership]:
    # A fixed order prevents a deadlock between two users who share several projects.
    for project_id in sorted(own.project_id for own in list_own_memberships(caller)):
        lock_project(caller, project_id)
    return list_own_memberships(caller)


def lock_membership(
    caller: Caller, project_id: UUID, roles: Collection[Role] = ALL_ROLES
) -> Membership:
    """Like require_membership, but blocks other changes to the project until commit."""
    lock_project(caller, project_id)
    return require_membership(caller, project_id, roles)
