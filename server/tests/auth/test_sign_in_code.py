from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.users import get_error, request_code, sign_in, verify_code
from tests.support.values import generate_email


@pytest.fixture
def email():
    return generate_email()


def submit_incorrect_codes(server, email, code, attempt_count):
    incorrect_code = f"{(int(code) + 1) % 1_000_000:06}"
    for _ in range(attempt_count):
        assert get_error(verify_code(server, email, incorrect_code)) == (401, "invalid_code")


def test_first_sign_in_creates_an_empty_account(server, email):
    response = verify_code(server, email, request_code(server, email))

    account = response.json()["account"]
    assert account == {
        "id": account["id"],
        "email": email,
        "displayName": None,
        "hasPassword": False,
        "keys": [],
    }


def test_email_is_case_insensitive(server, user):
    assert sign_in(server, user.email.upper()).id == user.id


def test_code_request_does_not_reveal_whether_an_account_exists(server, user, email):
    known = server.http.post("/auth/code", json={"email": user.email})
    unknown = server.http.post("/auth/code", json={"email": email})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_code_is_single_use(server, email):
    code = request_code(server, email)
    verify_code(server, email, code).raise_for_status()

    assert get_error(verify_code(server, email, code)) == (401, "invalid_code")


def test_concurrent_uses_of_a_code_create_one_session(server, email):
    code = request_code(server, email)

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda _: verify_code(server, email, code), range(4))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_code_is_valid_only_for_its_email(server, email):
    code = request_code(server, email)

    assert get_error(verify_code(server, generate_email(), code)) == (401, "invalid_code")


@pytest.mark.parametrize(("age", "expected_status"), [("8 minutes", 200), ("10 minutes", 401)])
def test_code_expires_after_10_minutes(server, database, email, age, expected_status):
    code = request_code(server, email)
    database.execute(
        "UPDATE sign_in_code SET expires_at = expires_at - %s::interval WHERE email = %s",
        [age, email],
    )

    assert verify_code(server, email, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_5_attempts(server, email, failure_count, expected_status):
    code = request_code(server, email)
    submit_incorrect_codes(server, email, code, failure_count)

    assert verify_code(server, email, code).status_code == expected_status


def test_new_code_resets_the_attempt_count(server, email):
    submit_incorrect_codes(server, email, request_code(server, email), 5)

    assert verify_code(server, email, request_code(server, email)).status_code == 200


def test_new_code_replaces_the_previous_code(server, email):
    previous_code = request_code(server, email)
    while request_code(server, email) == previous_code:
        pass

    assert get_error(verify_code(server, email, previous_code)) == (401, "invalid_code")


def test_code_is_stored_as_a_256_bit_hash(server, database, email):
    request_code(server, email)

    query = "SELECT bit_length(decode(code_hash, 'hex')) FROM sign_in_code WHERE email = %s"
    assert database.execute(query, [email]).fetchall() == [(256,)]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "not-an-email"),
        ("email", "a@example.com\r\nBcc: b@example.com"),
        ("code", "12345"),
        ("code", "123456\n"),
        ("deviceName", " "),
        ("deviceName", "Pixel\x00"),
    ],
)
def test_invalid_input_error_names_the_field(server, email, field_name, value):
    body = {"email": email, "code": "123456", field_name: value}

    response = server.http.post("/auth/verify", json=body)

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith(f"body.{field_name}: ")
