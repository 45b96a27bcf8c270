"""Listing, changing and removing a project's members."""

from collections import defaultdict
from uuid import UUID, uuid4

from sqlalchemy import any_, literal
from sqlmodel import Session, col, delete, func, insert, select

from quadrat.auth.caller import Caller
from quadrat.auth.models import Account
from quadrat.database import build_uuid_array
from quadrat.errors import ApiError, ErrorCode
from quadrat.keys.models import KeyGrant
from quadrat.members.access import MANAGER_ROLES, lock_membership, require_membership
from quadrat.members.access_log import record_access_event
from quadrat.members.models import AssetAssignment, Membership
from quadrat.members.schemas import (
    AccessAction,
    AssetScope,
    FormerMemberResponse,
    MemberAccessRequest,
    MemberListResponse,
    MemberResponse,
    Role,
)
from quadrat.records.models import Record
from quadrat.records.schemas import Collection


def list_members(caller: Caller, project_id: UUID) -> MemberListResponse:
    session = caller.session
    require_membership(caller, project_id)
    query = select(Membership).where(Membership.project_id == project_id)
    memberships = session.exec(query.order_by(col(Membership.added_at))).all()
    accounts = load_contributors(session, project_id)
    asset_ids = load_assignments(session, [membership.id for membership in memberships])
    approved_user_ids = set(session.exec(select(func.list_approved_user_ids(project_id))))
    changed_key_user_ids = list_changed_key_user_ids(session, project_id)

    members = []
    for membership in memberships:
        account = accounts.pop(membership.user_id, None) if membership.user_id else None
        members.append(
            MemberResponse(
                **membership.model_dump(),
                display_name=account.display_name if account else None,
                public_key=account.public_key if account else None,
                asset_ids=list(asset_ids[membership.id]),
                is_approved=membership.user_id in approved_user_ids,
                is_key_changed=membership.user_id in changed_key_user_ids,
            )
        )

    former_members = [
        FormerMemberResponse(user_id=account.id, display_name=account.display_name)
        for account in accounts.values()
    ]
    return MemberListResponse(members=members, former_members=former_members)


def update_member(
    caller: Caller, project_id: UUID, membership_id: UUID, request: MemberAccessRequest
) -> None:
    session = caller.session
    lock_membership(caller, project_id, MANAGER_ROLES)
    member = get_non_owner(session, project_id, membership_id)

    # The role is updated last: an Admin who demotes themselves loses the right to these steps.
    name = get_member_name(session, member)
    record_access_event(caller, project_id, AccessAction.ACCESS_CHANGED, name, request)
    previous_asset_ids = load_assignments(session, [member.id])[member.id]
    asset_ids = resolve_asset_ids(session, project_id, request)
    replace_assignments(session, member.id, asset_ids)

    previous_view = (member.asset_scope, member.sample_scope, previous_asset_ids)
    if previous_view != (request.asset_scope, request.sample_scope, asset_ids):
        member.access_version = uuid4()
    member.sqlmodel_update(request.model_dump(exclude={"asset_ids"}))


def remove_member(caller: Caller, project_id: UUID, membership_id: UUID) -> None:
    """Remove a member, revoke an invite or, with the caller's own `membership_id`, leave."""
    is_leaving = lock_membership(caller, project_id).id == membership_id
    if not is_leaving:
        require_membership(caller, project_id, MANAGER_ROLES)
    member = get_non_owner(caller.session, project_id, membership_id)

    if is_leaving:
        record_access_event(caller, project_id, AccessAction.LEFT)
    else:
        action = AccessAction.REMOVED if member.user_id else AccessAction.INVITE_REVOKED
        record_access_event(caller, project_id, action, get_member_name(caller.session, member))
    caller.session.delete(member)


def transfer_ownership(caller: Caller, project_id: UUID, membership_id: UUID) -> None:
    lock_membership(caller, project_id, [Role.OWNER])
    member = get_non_owner(caller.session, project_id, membership_id)
    if member.user_id is None:
        raise ApiError(ErrorCode.INVALID_REQUEST, "membershipId: the invite is not accepted")

    name = get_member_name(caller.session, member)
    caller.session.exec(select(func.transfer_ownership(project_id, member.user_id)))
    record_access_event(caller, project_id, AccessAction.OWNERSHIP_TRANSFERRED, name)


def get_non_owner(session: Session, project_id: UUID, membership_id: UUID) -> Membership:
    member = session.get(Membership, membership_id)
    if member is None or member.project_id != project_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"membership {membership_id} does not exist")
    if member.role == Role.OWNER:
        raise ApiError(ErrorCode.FORBIDDEN, "the Owner's membership changes only by a transfer")
    return member


def get_member_name(session: Session, member: Membership) -> str:
    account = session.get(Account, member.user_id) if member.user_id else None
    return account.get_name() if account else member.email


def load_contributors(session: Session, project_id: UUID) -> dict[UUID, Account]:
    contributors = func.list_contributors().table_valued("project_id", "user_id")
    user_ids = select(contributors.c.user_id).where(contributors.c.project_id == project_id)
    accounts = session.exec(select(Account).where(col(Account.id).in_(user_ids)))
    return {account.id: account for account in accounts}


def list_changed_key_user_ids(session: Session, project_id: UUID) -> set[UUID]:
    query = (
        select(KeyGrant.user_id)
        .join(Account, col(Account.id) == KeyGrant.user_id)
        .where(KeyGrant.project_id == project_id, KeyGrant.public_key != Account.public_key)
    )
    return set(session.exec(query))


def load_assignments(session: Session, membership_ids: list[UUID]) -> defaultdict[UUID, set[UUID]]:
    query = select(AssetAssignment.membership_id, AssetAssignment.asset_id).where(
        col(AssetAssignment.membership_id).in_(membership_ids)
    )
    asset_ids = defaultdict(set)
    for membership_id, asset_id in session.exec(query):
        asset_ids[membership_id].add(asset_id)
    return asset_ids


def resolve_asset_ids(
    session: Session, project_id: UUID, request: MemberAccessRequest
) -> set[UUID]:
    """Return the assets to assign, or raise ApiError if one is not an asset of the project."""
    if request.asset_scope == AssetScope.ALL:
        return set()

    query = select(Record.id).where(
        Record.project_id == project_id,
        Record.collection == Collection.ASSET,
        col(Record.id) == any_(build_uuid_array(request.asset_ids)),
    )
    asset_ids = set(session.exec(query))
    if unknown_ids := set(request.asset_ids) - asset_ids:
        message = f"assetIds: {min(unknown_ids)} is not an asset of this project"
        raise ApiError(ErrorCode.INVALID_REQUEST, message)
    return asset_ids


def replace_assignments(session: Session, membership_id: UUID, asset_ids: set[UUID]) -> None:
    session.exec(delete(AssetAssignment).where(col(AssetAssignment.membership_id) == membership_id))
    rows = select(literal(membership_id), func.unnest(build_uuid_array(asset_ids)))
    session.exec(insert(AssetAssignment).from_select(["membership_id", "asset_id"], rows))
