import json
from contextlib import closing
from http.client import HTTPConnection

import pytest

from tests.support.server import LOOPBACK_HOST
from tests.support.users import get_error
from tests.support.values import generate_id
from tests.support.waiting import TIMEOUT_S
from tests.support.writes import build_asset

KB = 1024
MB = 1024 * KB
JSON_TYPE = "application/json"
WRITES_PATH = f"/projects/{generate_id()}/writes"


def post_incomplete_body(user, path, headers, partial_body=b""):
    """The body is never completed, so a response proves that the server did not wait for it."""
    with closing(HTTPConnection(LOOPBACK_HOST, user.server.port, TIMEOUT_S)) as connection:
        connection.putrequest("POST", path)
        for name, value in (user.headers | headers).items():
            connection.putheader(name, value)
        connection.endheaders(partial_body)

        response = connection.getresponse()
        return response.status, json.load(response)["code"]


def post_json_bytes(user, path, content):
    headers = user.headers | {"Content-Type": JSON_TYPE}
    return user.server.http.post(path, headers=headers, content=content)


@pytest.mark.parametrize(
    ("path", "content_type", "byte_count"),
    [
        pytest.param(WRITES_PATH, JSON_TYPE, 8 * MB + 1, id="writes"),
        pytest.param("/projects", JSON_TYPE, 8 * MB + 1, id="new_project"),
        pytest.param("/auth/code", JSON_TYPE, 16 * KB + 1, id="sign_in"),
        pytest.param("/photos", "multipart/form-data; boundary=x", 10 * MB + 5 * KB, id="photo"),
    ],
)
def test_declared_length_over_the_limit_is_refused_unread(user, path, content_type, byte_count):
    headers = {"Content-Type": content_type, "Content-Length": byte_count}

    assert post_incomplete_body(user, path, headers) == (413, "request_too_large")


def test_chunked_body_is_refused_when_it_passes_the_limit(user):
    headers = {"Content-Type": JSON_TYPE, "Transfer-Encoding": "chunked"}
    first_chunk = b"%x\r\n%s" % (8 * MB + 1, bytes(8 * MB + 1))

    result = post_incomplete_body(user, WRITES_PATH, headers, first_chunk)

    assert result == (413, "request_too_large")


def test_body_of_exactly_8_mb_is_accepted(project, owner):
    content = json.dumps({"writes": [build_asset()]}).encode().ljust(8 * MB)

    assert post_json_bytes(owner, f"{project.path}/writes", content).status_code == 200


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"<html>", id="html"),
        pytest.param(b'{"writes": "\xff"}', id="invalid_utf8"),
        pytest.param(b'{"writes": [{"ciphertext": "\\ud800"}]}', id="lone_surrogate"),
        pytest.param(b'{"writes": [{"writeId": "\\ud800"}]}', id="lone_surrogate_in_id"),
        pytest.param(b"[" * 100_000, id="deep_nesting"),
        pytest.param(b"9" * 100_000, id="long_number"),
    ],
)
def test_malformed_json_is_an_invalid_request(project, owner, content):
    _status, code = get_error(post_json_bytes(owner, f"{project.path}/writes", content))

    assert code == "invalid_request"
