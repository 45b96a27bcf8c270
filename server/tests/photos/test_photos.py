from datetime import UTC, datetime, timedelta

import pytest

from tests.support.projects import upload_photo
from tests.support.users import get_error
from tests.support.writes import build_delete, build_photo

MAX_PHOTO_BYTES = 10 * 1024 * 1024


@pytest.fixture
def photo(project, owner, asset):
    return project.add_record(owner, build_photo(asset))


def get_signed_url(user, photo):
    return user.get_json(f"/photos/{photo['recordId']}/url")


def download_photo(user, photo):
    return user.server.http.get(get_signed_url(user, photo)["url"])


def test_uploaded_photo_reaches_other_members(owner, editor, photo):
    upload_photo(owner, photo, b"\x00\xff image").raise_for_status()

    assert download_photo(editor, photo).content == b"\x00\xff image"


def test_upload_can_be_repeated(owner, photo):
    assert [upload_photo(owner, photo).status_code for _ in range(2)] == [204, 204]


def test_url_answers_404_before_the_upload(owner, photo):
    assert download_photo(owner, photo).status_code == 404


def test_url_expires_after_1_hour(owner, photo):
    requested_at = datetime.now(UTC)

    expires_at = datetime.fromisoformat(get_signed_url(owner, photo)["expiresAt"])

    assert requested_at <= expires_at - timedelta(hours=1) <= datetime.now(UTC)


def test_deleted_photo_remains_available_for_a_restore(project, owner, photo):
    upload_photo(owner, photo)

    project.add_record(owner, build_delete(photo))

    assert download_photo(owner, photo).status_code == 200


def test_upload_requires_a_stored_photo_record(owner, asset):
    assert get_error(upload_photo(owner, build_photo(asset))) == (404, "not_found")


def test_upload_for_a_record_of_another_collection_is_refused(owner, asset):
    assert get_error(upload_photo(owner, asset)) == (404, "not_found")


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_PHOTO_BYTES, 204), (MAX_PHOTO_BYTES + 1, 413)]
)
def test_photo_is_limited_to_10_mb(owner, photo, byte_count, expected_status):
    assert upload_photo(owner, photo, bytes(byte_count)).status_code == expected_status
