import pytest

from tests.support.database import race_requests
from tests.support.projects import build_access, build_assignment, create_project
from tests.support.users import get_error
from tests.support.values import generate_email
from tests.support.writes import build_asset


def get_access_version(project, user):
    return project.pull_page(user)["accessVersion"]


def test_editor_does_not_see_pending_invites(project, owner, editor):
    project.create_invite(generate_email())

    emails = [member["email"] for member in project.list_members(editor)]

    assert emails == [owner.email, editor.email]


def test_member_sees_only_their_own_assignments(project, owner, asset):
    contractor = project.add_member("editor", **build_assignment(asset))
    project.add_member("editor", **build_assignment(project.add_record(owner, build_asset())))

    members = project.list_members(contractor)

    assert [member["assetIds"] for member in members] == [[], [asset["recordId"]], []]


def test_removed_member_is_listed_as_a_former_member(project, owner, editor):
    editor.patch("/account", json={"displayName": "Sam"})

    project.remove_member(editor)

    former_members = owner.get_json(f"{project.path}/members")["formerMembers"]
    assert former_members == [{"userId": editor.id, "displayName": "Sam"}]


def test_new_assignments_replace_the_previous_ones(project, owner, asset):
    contractor = project.add_member("editor", **build_assignment(asset))
    other_asset = project.add_record(owner, build_asset())

    project.change_access(contractor, "editor", **build_assignment(other_asset))

    assert project.find_member(contractor.email)["assetIds"] == [other_asset["recordId"]]


def test_end_date_is_stored_in_utc(project, editor):
    project.change_access(editor, "editor", expiresAt="2999-01-01T23:00:00+23:00")

    assert project.find_member(editor.email)["expiresAt"] == "2999-01-01T00:00:00Z"


@pytest.mark.parametrize(
    ("access", "is_view_changed"),
    [
        ({"role": "editor", "assetScope": "assigned"}, True),
        ({"role": "editor", "sampleScope": "own"}, True),
        ({"role": "editor", "editScope": "own"}, False),
        ({"role": "viewer"}, False),
    ],
)
def test_access_version_changes_with_what_a_member_may_read(
    project, editor, access, is_view_changed
):
    previous_version = get_access_version(project, editor)

    project.change_access(editor, **access)

    assert (get_access_version(project, editor) != previous_version) == is_view_changed


def test_access_version_changes_with_the_assignments(project, asset):
    contractor = project.add_member("editor", **build_assignment())
    previous_version = get_access_version(project, contractor)

    project.change_access(contractor, "editor", **build_assignment(asset))

    assert get_access_version(project, contractor) != previous_version


def test_removing_the_end_date_restores_access(project, editor):
    project.change_access(editor, "editor", expiresAt="2001-01-01T00:00:00Z")

    project.change_access(editor, "editor", expiresAt=None)

    assert project.push_writes(editor, build_asset()) == ["applied"]


def test_admin_can_demote_themselves(project, admin, asset):
    access = build_access("viewer", **build_assignment(asset), expiresAt="2001-01-01T00:00:00Z")

    admin.put(project.get_member_path(admin), json=access).raise_for_status()

    assert project.find_member(admin.email).items() >= access.items()


@pytest.mark.parametrize("role", ["admin", "editor", "viewer"])
def test_member_can_leave(project, role):
    member = project.add_member(role)

    member.delete(project.get_member_path(member)).raise_for_status()

    assert project.find_summary(member) is None


def test_membership_is_not_reachable_through_another_project(project, owner, editor):
    other_project = create_project(owner)
    membership_id = project.find_member(editor.email)["id"]

    response = owner.delete(f"{other_project.path}/members/{membership_id}")

    assert get_error(response) == (404, "not_found")


def test_push_that_races_a_demotion_is_refused(database, project, owner, editor):
    _demotion, push = race_requests(
        database,
        project,
        lambda: owner.put(project.get_member_path(editor), json=build_access("viewer")),
        lambda: project.post_writes(editor, build_asset()),
    )

    assert get_error(push) == (403, "forbidden")


def test_two_admins_cannot_remove_each_other_concurrently(database, project, admin):
    second_admin = project.add_member("admin")

    responses = race_requests(
        database,
        project,
        lambda: admin.delete(project.get_member_path(second_admin)),
        lambda: second_admin.delete(project.get_member_path(admin)),
    )

    assert [response.status_code for response in responses] == [204, 404]
