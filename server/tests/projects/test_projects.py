import pytest

from tests.support.projects import build_assignment, build_grant, build_project_request
from tests.support.users import get_error
from tests.support.writes import build_asset, build_delete, build_sample, build_write


def test_new_account_has_no_projects_or_invites(user, project):
    body = user.get_json("/projects")

    assert (body["projects"], body["invites"]) == ([], [])


def test_created_project_is_listed_with_its_record_grant_and_owner(user):
    body = build_project_request(user)

    user.post("/projects", json=body).raise_for_status()

    [summary] = user.get_json("/projects")["projects"]
    assert summary["membership"]["role"] == "owner"
    assert summary["record"]["ciphertext"] == body["writes"][0]["ciphertext"]
    assert [grant["ciphertext"] for grant in summary["grants"]] == [body["grant"]["ciphertext"]]


def test_project_id_cannot_be_reused(project, user):
    response = user.post("/projects", json=build_project_request(user, project.id))

    assert get_error(response) == (409, "project_exists")


@pytest.mark.parametrize("collection", ["sample_field", "project"])
def test_creation_without_the_projects_own_record_stores_nothing(database, user, collection):
    body = {**build_project_request(user), "writes": [build_write(collection)]}

    response = user.post("/projects", json=body)

    assert get_error(response) == (422, "invalid_request")
    assert database.execute("SELECT FROM project WHERE id = %s", [body["id"]]).rowcount == 0


def test_first_grant_must_be_for_the_creator(user, owner):
    body = {**build_project_request(user), "grant": build_grant(owner)}

    assert get_error(user.post("/projects", json=body)) == (409, "key_revision_conflict")


def test_asset_count_excludes_deleted_assets_and_other_collections(project, owner, asset):
    project.push_writes(owner, build_sample(asset), build_delete(build_asset()))

    assert project.find_summary(owner)["assetCount"] == 1


def test_asset_count_includes_only_assigned_assets(project, owner, asset):
    project.add_record(owner, build_asset())
    contractor = project.add_member("viewer", **build_assignment(asset))

    assert project.find_summary(contractor)["assetCount"] == 1


def test_deleted_project_is_listed_for_nobody(project, owner, editor):
    owner.delete(project.path).raise_for_status()

    assert [project.find_summary(user) for user in (owner, editor)] == [None, None]


def test_deleting_a_project_revokes_its_invites(project, owner, user):
    project.create_invite(user.email)

    owner.delete(project.path).raise_for_status()

    assert user.get_json("/projects")["invites"] == []
