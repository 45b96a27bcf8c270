from tests.support.users import get_error, replace_account_key
from tests.support.values import generate_base64


def test_new_member_has_no_grant_before_approval(project):
    member = project.add_unapproved_member("editor")

    assert project.find_summary(member)["grants"] == []


def test_pending_approvals_are_counted_only_for_managers(project, owner, admin, editor):
    project.add_unapproved_member("viewer")

    summaries = [project.find_summary(user) for user in (owner, admin, editor)]

    assert [summary["pendingApprovalCount"] for summary in summaries] == [1, 1, 0]


def test_approval_delivers_the_grant(project, admin):
    member = project.add_unapproved_member("editor")
    approval = project.build_approval(member)

    project.put_keys(admin, approval).raise_for_status()

    ciphertext = approval["grants"][0]["ciphertext"]
    assert project.find_summary(member)["grants"] == [
        {"publicKey": member.public_key, "keyVersion": 1, "ciphertext": ciphertext}
    ]


def test_approval_stores_the_approved_keys_as_the_next_revision(project, owner):
    approval = project.build_approval(project.add_unapproved_member("editor"))

    project.put_keys(owner, approval).raise_for_status()

    keys = project.get_keys()
    assert (keys["revision"], keys["approvedKeys"]) == (2, approval["approvedKeys"])


def test_repeated_recipient_gets_one_grant(project, owner):
    member = project.add_unapproved_member("editor")

    project.put_keys(owner, project.build_approval(member, member)).raise_for_status()

    assert len(project.find_summary(member)["grants"]) == 1


def test_non_member_cannot_be_approved(project, owner, user):
    response = project.put_keys(owner, project.build_approval(user))

    assert get_error(response) == (409, "key_revision_conflict")


def test_key_that_was_reset_after_it_was_shown_cannot_be_approved(project, owner):
    member = project.add_unapproved_member("editor")
    approval = project.build_approval(member)
    replace_account_key(member)

    assert get_error(project.put_keys(owner, approval)) == (409, "key_revision_conflict")


def test_admin_who_was_never_approved_cannot_change_keys(project):
    admin = project.add_unapproved_member("admin")

    response = project.put_keys(admin, project.build_rotation(admin))

    assert get_error(response) == (403, "forbidden")


def test_owner_who_reset_their_key_can_be_approved_by_a_promoted_member(project, owner, editor):
    replace_account_key(owner)
    project.change_access(editor, "admin")

    project.put_keys(editor, project.build_approval(owner)).raise_for_status()

    assert project.find_member(owner.email)["isApproved"] is True


def test_membership_inserted_into_the_database_receives_no_grant(database, project, user):
    database.execute(
        "INSERT INTO membership (project_id, user_id, email, role, status) "
        "VALUES (%s, %s, %s, 'admin', 'active')",
        [project.id, user.id, user.email],
    )

    assert project.find_summary(user)["grants"] == []


def test_public_key_replaced_in_the_database_is_not_approved(database, project, editor):
    database.execute(
        "UPDATE account SET public_key = %s WHERE id = %s", [generate_base64(), editor.id]
    )

    assert project.find_member(editor.email)["isApproved"] is False
