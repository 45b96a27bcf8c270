import pytest

from tests.support.database import race_requests
from tests.support.projects import build_project_request
from tests.support.users import get_error, request_code, sign_in, verify_code
from tests.support.writes import build_asset


def test_display_name_is_trimmed_and_stored(user):
    user.patch("/account", json={"displayName": "  Zoë Ng "}).raise_for_status()

    assert user.get_json("/account")["displayName"] == "Zoë Ng"


@pytest.mark.parametrize("display_name", ["", "   ", "x" * 81, "two\nlines", "nul\x00"])
def test_invalid_display_name_is_rejected(user, display_name):
    response = user.patch("/account", json={"displayName": display_name})

    assert get_error(response) == (422, "invalid_request")


def test_deletion_signs_out_every_device(server, user):
    second_device = sign_in(server, user.email)

    user.delete("/account").raise_for_status()

    assert [device.get("/account").status_code for device in (user, second_device)] == [401, 401]


def test_sign_in_after_deletion_creates_an_account_without_memberships(server, editor):
    editor.delete("/account").raise_for_status()

    new_user = sign_in(server, editor.email)

    assert new_user.id != editor.id
    assert new_user.get_json("/projects")["projects"] == []


def test_deletion_retains_the_users_records(project, owner, editor):
    asset = project.add_record(editor, build_asset())

    editor.delete("/account").raise_for_status()

    assert project.find_record(owner, asset)["createdBy"] == editor.id


def test_deletion_is_logged_as_leaving(project, editor):
    editor.delete("/account").raise_for_status()

    event = project.list_events()[0]
    assert (event["action"], event["actorName"]) == ("left", editor.email)


def test_owner_of_a_project_cannot_delete_their_account(project, owner):
    assert get_error(owner.delete("/account")) == (409, "owns_projects")


def test_owner_can_delete_their_account_after_deleting_the_project(project, owner):
    owner.delete(project.path).raise_for_status()

    assert owner.delete("/account").status_code == 204


def test_owner_can_delete_their_account_after_a_transfer(project, owner, admin):
    project.post_transfer(owner, admin).raise_for_status()

    assert owner.delete("/account").status_code == 204


def test_deletion_is_refused_when_a_concurrent_transfer_commits_first(
    database, project, owner, admin
):
    _transfer, deletion = race_requests(
        database,
        project,
        lambda: project.post_transfer(owner, admin),
        lambda: admin.delete("/account"),
    )

    assert get_error(deletion) == (409, "owns_projects")


def test_project_cannot_be_created_during_deletion(database, project, editor):
    deletion, creation = race_requests(
        database,
        project,
        lambda: editor.delete("/account"),
        lambda: editor.post("/projects", json=build_project_request(editor)),
    )

    assert (deletion.status_code, creation.status_code) == (204, 401)


def test_sign_in_during_deletion_creates_a_new_account(server, database, project, editor):
    code = request_code(server, editor.email)

    _deletion, response = race_requests(
        database,
        project,
        lambda: editor.delete("/account"),
        lambda: verify_code(server, editor.email, code),
    )

    assert response.json()["account"]["id"] != editor.id
