"""Builds a project in which the caller works as an Editor, then gets the access under test."""

from dataclasses import dataclass

from tests.support.projects import Project, build_assignment, create_project
from tests.support.server import Server
from tests.support.users import User, create_user
from tests.support.values import generate_email
from tests.support.writes import build_asset, build_photo, build_sample, build_update, build_write

ACCESS_BY_CALLER = {
    "admin": {"role": "admin"},
    "editor": {"role": "editor"},
    "e_assets": {"role": "editor", "assetScope": "assigned"},
    "e_samples": {"role": "editor", "sampleScope": "own"},
    "e_edits": {"role": "editor", "editScope": "own"},
    "e_all": {"role": "editor", "assetScope": "assigned", "sampleScope": "own", "editScope": "own"},
    "viewer": {"role": "viewer"},
    "v_assets": {"role": "viewer", "assetScope": "assigned"},
    "v_samples": {"role": "viewer", "sampleScope": "own"},
    "expired": {"role": "editor", "expiresAt": "2001-01-01T00:00:00Z"},
}


@dataclass(frozen=True)
class Scenario:
    caller_name: str
    caller: User
    project: Project
    records: dict[str, dict]
    # A Viewer who awaits approval.
    teammate: User
    # Placeholders of the paths and statements in operations.py.
    ids: dict[str, str]

    @property
    def has_assigned_scope(self) -> bool:
        return "assetScope" in ACCESS_BY_CALLER.get(self.caller_name, {})


def create_scenario(server: Server, caller_name: str) -> Scenario:
    project = create_project(create_user(server))
    member = project.add_member("editor")
    teammate = project.add_unapproved_member("viewer")
    records = create_records(project, member)

    owner = member if caller_name == "owner" else project.owner
    membership_ids = {row["userId"]: row["id"] for row in project.list_members()}
    ids = {
        "project_id": project.id,
        "asset_id": records["unassigned_asset"]["recordId"],
        "invite_id": project.create_invite(generate_email()),
        "owner_membership_id": membership_ids[owner.id],
        "own_membership_id": membership_ids[member.id],
        "teammate_membership_id": membership_ids[teammate.id],
        "teammate_id": teammate.id,
    }

    caller = apply_access(project, member, records, caller_name)
    return Scenario(caller_name, caller, project, records, teammate, ids)


def create_records(project: Project, member: User) -> dict[str, dict]:
    shared_asset, other_asset, unassigned_asset = build_asset(), build_asset(), build_asset()
    own_sample, other_sample = build_sample(other_asset), build_sample(other_asset)
    by_member = {
        "own_shape": build_write("shape"),
        "own_asset": build_asset(),
        "shared_asset": shared_asset,
        "own_sample": own_sample,
        "unassigned_sample": build_sample(unassigned_asset),
        "own_sample_photo": build_photo(own_sample),
        "unassigned_photo": build_photo(unassigned_asset),
    }
    by_owner = {
        "project": build_write("project", recordId=project.id),
        "sample_field": build_write("sample_field"),
        "other_shape": build_write("shape"),
        "other_asset": other_asset,
        "unassigned_asset": unassigned_asset,
        "other_sample": other_sample,
        "shared_asset_sample": build_sample(shared_asset),
        "other_asset_photo": build_photo(other_asset),
        "other_sample_photo": build_photo(other_sample),
    }

    # Each record is also updated, so that it has a revision.
    for author, writes in ((member, by_member.values()), (project.owner, by_owner.values())):
        assert set(project.push_writes(author, *writes, *map(build_update, writes))) == {"applied"}
    return by_member | by_owner


def apply_access(project: Project, member: User, records: dict, caller_name: str) -> User:
    """Return the caller."""
    if caller_name == "anonymous":
        return User(member.server)

    caller = create_user(member.server) if caller_name == "non_member" else member
    # Owning another project must give the caller nothing in this one.
    create_project(caller)

    if caller_name in ACCESS_BY_CALLER:
        assets = [records[name] for name in ("own_asset", "shared_asset", "other_asset")]
        asset_ids = build_assignment(*assets)["assetIds"]
        project.change_access(caller, **ACCESS_BY_CALLER[caller_name], assetIds=asset_ids)
    if caller_name == "owner":
        project.post_transfer(project.owner, caller).raise_for_status()
    if caller_name in ("removed", "invited"):
        project.remove_member(caller)
    if caller_name == "invited":
        project.create_invite(caller.email, "admin")
    if caller_name == "project_deleted":
        project.owner.delete(project.path).raise_for_status()
    return caller
