import pytest

from tests.support.database import race_requests
from tests.support.projects import build_assignment, create_project
from tests.support.users import get_error, sign_in
from tests.support.values import generate_email
from tests.support.waiting import wait_until
from tests.support.writes import build_asset


@pytest.fixture
def invite_id(project, user):
    return project.create_invite(user.email)


def test_invite_email_names_the_inviter(server, project, owner):
    email = generate_email()

    project.create_invite(email)

    [message] = server.mailer.list_messages(email)
    assert owner.email in message.body


def test_invite_is_listed_after_the_recipients_first_sign_in(server, project, owner):
    email = generate_email()
    project.post_invite(owner, email.upper(), "viewer").raise_for_status()

    [invite] = sign_in(server, email).get_json("/projects")["invites"]

    assert (invite["projectId"], invite["role"]) == (project.id, "viewer")


def test_pending_invite_does_not_reveal_the_recipients_account(project, user, invite_id):
    invite = project.find_member(user.email)

    assert (invite["userId"], invite["publicKey"], invite["displayName"]) == (None, None, None)


def test_accepting_grants_the_invited_access(project, asset):
    member = project.add_unapproved_member("viewer", **build_assignment(asset), sampleScope="own")

    expected = {"status": "active", "role": "viewer", "sampleScope": "own"}
    assert project.find_member(member.email).items() >= (expected | build_assignment(asset)).items()


def test_accepting_emails_the_owner_and_admins(start_server, owner, editor, admin, user, invite_id):
    server = start_server()

    user.connect_to(server).post(f"/invites/{invite_id}/accept").raise_for_status()

    wait_until(lambda: len(server.mailer.list_messages()) >= 2)
    recipients = {message.recipient for message in server.mailer.list_messages()}
    assert recipients == {owner.email, admin.email}


def test_declining_deletes_the_invite(project, user, invite_id):
    user.post(f"/invites/{invite_id}/decline").raise_for_status()

    assert project.find_member(user.email) is None


@pytest.mark.parametrize("answer", ["accept", "decline"])
def test_only_the_recipient_can_answer_an_invite(owner, invite_id, answer):
    assert get_error(owner.post(f"/invites/{invite_id}/{answer}")) == (404, "not_found")


def test_invite_past_its_end_date_cannot_be_accepted(project, user):
    invite_id = project.create_invite(user.email, expiresAt="2001-01-01T00:00:00Z")

    assert get_error(user.post(f"/invites/{invite_id}/accept")) == (404, "not_found")


@pytest.mark.parametrize("answer", ["accept", "decline"])
def test_answer_that_races_a_revocation_finds_no_invite(
    database, project, owner, user, invite_id, answer
):
    _revocation, response = race_requests(
        database,
        project,
        lambda: owner.delete(f"{project.path}/members/{invite_id}"),
        lambda: user.post(f"/invites/{invite_id}/{answer}"),
    )

    assert get_error(response) == (404, "not_found")


def test_concurrent_invites_of_one_email_store_one_invite(database, project, owner, admin):
    email = generate_email()

    responses = race_requests(
        database,
        project,
        lambda: project.post_invite(owner, email),
        lambda: project.post_invite(admin, email),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_resending_sends_another_email(server, project, owner):
    email = generate_email()

    owner.post(f"{project.path}/members/{project.create_invite(email)}/resend").raise_for_status()

    assert len(server.mailer.list_messages(email)) == 2


def test_accepted_invite_cannot_be_resent(project, owner, editor):
    response = owner.post(f"{project.get_member_path(editor)}/resend")

    assert get_error(response) == (409, "already_member")


def test_member_cannot_be_invited_again(project, owner, editor):
    assert get_error(project.post_invite(owner, editor.email)) == (409, "already_member")


@pytest.mark.parametrize(
    "access",
    [
        {"role": "owner"},
        {"role": "admin", "assetScope": "assigned"},
        {"role": "admin", "sampleScope": "own"},
        {"role": "admin", "editScope": "own"},
        {"role": "admin", "expiresAt": "2999-01-01T00:00:00Z"},
        {"expiresAt": "2999-01-01T00:00:00"},
        {"expiresAt": "9999-12-31T23:59:59-23:00"},
        build_assignment(build_asset()),
    ],
)
def test_invalid_invite_is_rejected_before_an_email_is_sent(server, project, owner, access):
    email = generate_email()

    response = project.post_invite(owner, email, **access)

    assert get_error(response) == (422, "invalid_request")
    assert server.mailer.list_messages(email) == []


def test_asset_of_another_project_cannot_be_assigned(owner, asset):
    other_project = create_project(owner)

    response = other_project.post_invite(owner, generate_email(), **build_assignment(asset))

    assert get_error(response) == (422, "invalid_request")


def test_project_is_limited_to_500_members(database, project, owner):
    database.execute(
        "INSERT INTO membership (project_id, email, role, status) "
        "SELECT %s, n || '@example.com', 'viewer', 'invited' FROM generate_series(2, 499) n",
        [project.id],
    )
    project.post_invite(owner, generate_email()).raise_for_status()

    response = project.post_invite(owner, generate_email())

    assert get_error(response) == (409, "member_limit_reached")
