from dataclasses import replace

import jwt
import pytest

from tests.support.database import race_requests
from tests.support.users import get_error, sign_in
from tests.support.writes import build_asset


def age_sessions(database, user, age):
    database.execute(
        "UPDATE device_session SET last_used_at = last_used_at - %s::interval WHERE user_id = %s",
        [age, user.id],
    )


def get_session_id(user):
    return next(row["id"] for row in user.get_json("/account/sessions") if row["isCurrent"])


def test_sign_out_revokes_the_token(user):
    user.post("/auth/logout").raise_for_status()

    assert get_error(user.get("/account")) == (401, "unauthenticated")


def test_sign_out_leaves_other_devices_signed_in(server, user):
    sign_in(server, user.email).post("/auth/logout").raise_for_status()

    assert user.get("/account").status_code == 200


def test_session_list_has_the_users_devices_newest_first(server, user, owner):
    tablet = sign_in(server, user.email, deviceName="Tablet")

    sessions = tablet.get_json("/account/sessions")

    assert [(row["deviceName"], row["isCurrent"]) for row in sessions] == [
        ("Tablet", True),
        ("Phone", False),
    ]


def test_remote_sign_out_revokes_the_other_device(server, user):
    lost_device = sign_in(server, user.email)

    user.delete(f"/account/sessions/{get_session_id(lost_device)}").raise_for_status()

    assert lost_device.get("/account").status_code == 401


def test_user_cannot_revoke_the_session_of_another_user(user, owner):
    response = user.delete(f"/account/sessions/{get_session_id(owner)}")

    assert get_error(response) == (404, "not_found")
    assert owner.get("/account").status_code == 200


@pytest.mark.parametrize(("age", "expected_status"), [("89 days", 200), ("91 days", 401)])
def test_session_expires_90_days_after_its_last_use(database, user, age, expected_status):
    age_sessions(database, user, age)

    assert user.get("/account").status_code == expected_status


def test_request_extends_the_session(database, user):
    age_sessions(database, user, "60 days")
    user.get("/account")
    age_sessions(database, user, "60 days")

    assert user.get("/account").status_code == 200


def test_request_that_extends_the_session_stays_under_row_level_security(database, user, owner):
    age_sessions(database, user, "1 day")

    assert len(user.get_json("/account/sessions")) == 1


def test_extending_a_session_does_not_deadlock_with_account_deletion(
    server, database, project, editor
):
    age_sessions(database, editor, "1 day")
    second_device = sign_in(server, editor.email)

    deletion, push = race_requests(
        database,
        project,
        lambda: second_device.delete("/account"),
        lambda: project.post_writes(editor, build_asset()),
    )

    assert (deletion.status_code, push.status_code) == (204, 404)


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_servers_signature_is_rejected(user, key, algorithm):
    claims = jwt.decode(user.token, options={"verify_signature": False})
    client = replace(user, token=jwt.encode(claims, key, algorithm))

    assert get_error(client.get("/account")) == (401, "unauthenticated")
