import psycopg
import pytest

from tests.support.database import race_requests
from tests.support.projects import build_access, build_assignment
from tests.support.users import get_error


def list_roles(project):
    return [member["role"] for member in project.list_members()]


def test_transfer_makes_the_previous_owner_an_admin(project, owner, editor):
    project.post_transfer(owner, editor).raise_for_status()

    assert list_roles(project) == ["admin", "owner"]


def test_transfer_removes_the_new_owners_limits(project, owner, asset):
    limits = {"sampleScope": "own", "editScope": "own", "expiresAt": "2999-01-01T00:00:00Z"}
    contractor = project.add_member("editor", **build_assignment(asset), **limits)

    project.post_transfer(owner, contractor).raise_for_status()

    assert project.find_member(contractor.email).items() >= build_access("owner").items()


def test_transfer_to_a_limited_member_changes_their_access_version(project, owner):
    student = project.add_member("editor", sampleScope="own")
    previous_version = project.pull_page(student)["accessVersion"]

    project.post_transfer(owner, student).raise_for_status()

    assert project.pull_page(student)["accessVersion"] != previous_version


def test_ownership_cannot_be_transferred_to_a_pending_invite(project, owner, user):
    project.create_invite(user.email)

    assert get_error(project.post_transfer(owner, user)) == (422, "invalid_request")


def test_two_concurrent_transfers_leave_one_owner(database, project, owner, admin, editor):
    responses = race_requests(
        database,
        project,
        lambda: project.post_transfer(owner, admin),
        lambda: project.post_transfer(owner, editor),
    )

    assert [response.status_code for response in responses] == [204, 403]
    assert list_roles(project) == ["admin", "owner", "editor"]


def test_member_cannot_leave_while_becoming_the_owner(database, project, owner, editor):
    _transfer, departure = race_requests(
        database,
        project,
        lambda: project.post_transfer(owner, editor),
        lambda: editor.delete(project.get_member_path(editor)),
    )

    assert get_error(departure) == (403, "forbidden")


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE membership SET role = 'owner' WHERE project_id = %s AND role = 'admin'",
        "UPDATE membership SET role = 'admin' WHERE project_id = %s AND role = 'owner'",
        "DELETE FROM membership WHERE project_id = %s AND role = 'owner'",
        "UPDATE project SET owner_id = NULL WHERE id = %s",
    ],
)
def test_constraints_require_one_owner_even_for_the_login_role(database, project, admin, statement):
    with pytest.raises(psycopg.IntegrityError):
        database.execute(statement, [project.id])
