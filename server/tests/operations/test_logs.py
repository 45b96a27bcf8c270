import logging

import pytest

from tests.support.sockets import open_socket, receive_notice
from tests.support.users import request_code, verify_code
from tests.support.values import generate_email
from tests.support.writes import build_asset

# Quotes the ciphertext, as PostgreSQL does for a failed constraint or a malformed value.
CREATE_FAILING_TRIGGER = """
    CREATE FUNCTION reject_record() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
        RAISE {condition} USING MESSAGE = NEW.ciphertext, DETAIL = NEW.ciphertext;
    END $$;
    CREATE TRIGGER reject_record BEFORE INSERT ON record
    FOR EACH ROW EXECUTE FUNCTION reject_record();
"""


@pytest.fixture(autouse=True)
def capture_info_logs(caplog):
    caplog.set_level(logging.INFO)


@pytest.fixture
def fail_record_inserts(database):
    yield lambda condition: database.execute(CREATE_FAILING_TRIGGER.format(condition=condition))
    database.execute("DROP FUNCTION reject_record CASCADE")


def test_sign_in_logs_no_email_code_or_token(caplog, server):
    email = generate_email()
    code = request_code(server, email)

    token = verify_code(server, email, code).json()["token"]

    assert "POST /auth/verify" in caplog.text
    assert [value for value in (email, code, token) if value in caplog.text] == []


def test_sync_logs_no_token_or_ciphertext(caplog, project, owner):
    with open_socket(owner, project) as socket:
        asset = project.add_record(owner, build_asset())
        receive_notice(socket)
        project.pull_page(owner)

    assert f"POST {project.path}/writes" in caplog.text
    assert [value for value in (owner.token, asset["ciphertext"]) if value in caplog.text] == []


@pytest.mark.parametrize(
    ("condition", "sqlstate", "expected_status"),
    [("check_violation", "23514", 500), ("disk_full", "53100", 503)],
)
def test_database_error_is_logged_without_its_values(
    caplog, fail_record_inserts, project, owner, condition, sqlstate, expected_status
):
    fail_record_inserts(condition)
    asset = build_asset()

    response = project.post_writes(owner, asset)

    assert response.status_code == expected_status
    assert f"SQLSTATE {sqlstate}" in caplog.text
    assert asset["ciphertext"] not in caplog.text + response.text
