import pytest

from tests.support.database import race_requests
from tests.support.users import get_error, replace_account_key
from tests.support.writes import build_asset

DEPARTURES = {
    "removed": lambda project, member: project.remove_member(member),
    "left": lambda project, member: member.delete(project.get_member_path(member)),
    "expired": lambda project, member: project.change_access(
        member, "editor", expiresAt="2001-01-01T00:00:00Z"
    ),
    "key_reset": lambda _project, member: replace_account_key(member),
    "account_deleted": lambda _project, member: member.delete("/account"),
}


def list_grant_versions(project, user):
    return [grant["keyVersion"] for grant in project.find_summary(user)["grants"]]


def test_rotation_is_not_required_while_every_key_holder_is_a_member(project, editor):
    assert project.get_keys()["isRotationRequired"] is False


@pytest.mark.parametrize("departure", DEPARTURES)
def test_departure_of_a_key_holder_requires_rotation(project, owner, editor, departure):
    DEPARTURES[departure](project, editor)

    assert project.get_keys()["isRotationRequired"] is True
    assert project.find_summary(owner)["isRotationRequired"] is True


def test_removing_an_unapproved_member_requires_no_rotation(project):
    project.remove_member(project.add_unapproved_member("editor"))

    assert project.get_keys()["isRotationRequired"] is False


def test_rotation_clears_the_requirement(project, owner, editor):
    project.remove_member(editor)

    project.put_keys(owner, project.build_rotation(owner)).raise_for_status()

    assert project.get_keys()["isRotationRequired"] is False


def test_rotation_replaces_the_grant_of_each_recipient(project, owner, editor):
    rotation = project.build_rotation(owner, editor)

    project.put_keys(owner, rotation).raise_for_status()

    assert [project.find_summary(user)["grants"] for user in (owner, editor)] == [
        [{"publicKey": grant["publicKey"], "keyVersion": 2, "ciphertext": grant["ciphertext"]}]
        for grant in rotation["grants"]
    ]


def test_rotation_that_includes_a_removed_member_changes_nothing(project, owner, editor):
    rotation = project.build_rotation(owner, editor)
    project.remove_member(editor)

    response = project.put_keys(owner, rotation)

    assert get_error(response) == (409, "key_revision_conflict")
    assert list_grant_versions(project, owner) == [1]


def test_rotation_must_include_the_caller(project, owner, editor):
    response = project.put_keys(owner, project.build_rotation(editor))

    assert get_error(response) == (422, "invalid_request")


def test_key_version_cannot_decrease(project, owner):
    project.put_keys(owner, project.build_rotation(owner)).raise_for_status()

    response = project.put_keys(owner, {**project.build_approval(owner), "keyVersion": 1})

    assert get_error(response) == (409, "key_revision_conflict")


def test_key_version_can_skip_the_versions_that_a_restore_lost(project, owner):
    project.put_keys(owner, {**project.build_approval(owner), "keyVersion": 4})

    assert project.get_keys()["keyVersion"] == 4


def test_write_under_the_previous_key_is_refused(project, owner):
    project.put_keys(owner, project.build_rotation(owner)).raise_for_status()

    response = project.post_writes(owner, build_asset(keyVersion=1))

    assert get_error(response) == (409, "key_version_mismatch")


def test_rotation_that_races_an_approval_does_not_lock_out_the_new_member(
    database, project, owner, admin
):
    member = project.add_unapproved_member("editor")
    approval, rotation = project.build_approval(member), project.build_rotation(owner, admin)

    _approval_response, rotation_response = race_requests(
        database,
        project,
        lambda: project.put_keys(admin, approval),
        lambda: project.put_keys(owner, rotation),
    )

    assert get_error(rotation_response) == (409, "key_revision_conflict")
    assert all(member["isApproved"] for member in project.list_members())


def test_approval_that_races_a_rotation_leaves_the_member_pending(database, project, owner, admin):
    member = project.add_unapproved_member("editor")
    approval, rotation = project.build_approval(member), project.build_rotation(owner, admin)

    _rotation_response, approval_response = race_requests(
        database,
        project,
        lambda: project.put_keys(owner, rotation),
        lambda: project.put_keys(admin, approval),
    )

    assert get_error(approval_response) == (409, "key_revision_conflict")
    assert project.find_summary(owner)["pendingApprovalCount"] == 1
