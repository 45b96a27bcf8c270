import pytest

from tests.support.users import get_error
from tests.support.values import generate_email

PASSWORD = "correct horse battery"


def set_password(user, password):
    return user.put("/account/password", json={"password": password})


def log_in(server, email, password):
    return server.http.post("/auth/login", json={"email": email, "password": password})


def test_setting_a_password_is_shown_on_the_account(user):
    assert set_password(user, PASSWORD).json()["hasPassword"] is True


@pytest.mark.parametrize("password", [PASSWORD, "nul \x00 and emoji 🪰"])
def test_correct_password_signs_in(server, user, password):
    set_password(user, password)

    assert log_in(server, user.email, password).json()["account"]["id"] == user.id


def test_changing_the_password_invalidates_the_previous_password(server, user):
    set_password(user, PASSWORD)
    set_password(user, "another long password")

    assert get_error(log_in(server, user.email, PASSWORD)) == (401, "invalid_credentials")


def test_password_is_compared_beyond_72_bytes(server, user):
    set_password(user, "x" * 72 + "a")

    assert get_error(log_in(server, user.email, "x" * 72 + "b")) == (401, "invalid_credentials")


def test_login_does_not_reveal_whether_an_account_exists(server, user):
    known = log_in(server, user.email, PASSWORD)
    unknown = log_in(server, generate_email(), PASSWORD)

    assert (known.status_code, known.json()) == (401, unknown.json())


def test_short_password_is_rejected_without_being_echoed(user):
    response = set_password(user, "hunter2")

    assert get_error(response) == (422, "invalid_request")
    assert "hunter2" not in response.text
