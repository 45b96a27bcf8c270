from tests.support.database import race_requests
from tests.support.users import get_error, post_account_key, replace_account_key, sign_in
from tests.support.values import generate_base64, generate_email
from tests.support.waiting import wait_until


def test_first_key_becomes_the_current_key(server):
    user = sign_in(server, generate_email())
    public_key = generate_base64()

    response = post_account_key(user, public_key)

    assert response.json()["keys"] == [
        {"publicKey": public_key, "encryptedPrivateKey": "AAAA", "isCurrent": True}
    ]


def test_repeating_the_current_key_changes_nothing(user):
    account = user.get_json("/account")

    assert post_account_key(user, user.public_key).json() == account


def test_second_key_requires_a_reset(user):
    assert get_error(post_account_key(user, generate_base64())) == (409, "account_key_exists")


def test_reset_retains_the_previous_key(user):
    previous_key = user.public_key

    replace_account_key(user)

    keys = user.get_json("/account")["keys"]
    assert {key["publicKey"]: key["isCurrent"] for key in keys} == {
        previous_key: False,
        user.public_key: True,
    }


def test_reset_cannot_return_to_a_previous_key(user):
    previous_key = user.public_key
    replace_account_key(user)

    response = post_account_key(user, previous_key, is_reset=True)

    assert get_error(response) == (409, "account_key_exists")


def test_reset_signs_out_only_the_other_devices(server, user):
    lost_device = sign_in(server, user.email)

    replace_account_key(user)

    assert [device.get("/account").status_code for device in (user, lost_device)] == [200, 401]


def test_reset_key_is_listed_as_changed_and_unapproved(project, editor):
    replace_account_key(editor)

    member = project.find_member(editor.email)
    assert (member["isKeyChanged"], member["isApproved"]) == (True, False)


def test_reset_retains_only_the_grant_of_the_previous_key(project, editor):
    previous_key = editor.public_key

    replace_account_key(editor)

    grants = project.find_summary(editor)["grants"]
    assert [grant["publicKey"] for grant in grants] == [previous_key]


def test_reset_emails_the_owner(start_server, owner, editor):
    server = start_server()

    replace_account_key(editor.connect_to(server))

    wait_until(server.mailer.list_messages)
    assert [message.recipient for message in server.mailer.list_messages()] == [owner.email]


def test_reset_succeeds_during_the_members_removal(database, project, owner, editor):
    _removal, reset = race_requests(
        database,
        project,
        lambda: owner.delete(project.get_member_path(editor)),
        lambda: post_account_key(editor, generate_base64(), is_reset=True),
    )

    assert reset.status_code == 200
