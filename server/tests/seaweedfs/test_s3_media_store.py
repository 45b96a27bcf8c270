import secrets
from datetime import timedelta
from io import BytesIO

import httpx2
import pytest

from quadrat.errors import ApiError
from quadrat.photos.media_store import S3MediaStore
from tests.support.projects import upload_photo
from tests.support.waiting import TIMEOUT_S, wait_until
from tests.support.writes import build_photo

ONE_HOUR = timedelta(hours=1)


@pytest.fixture
def store(s3_settings):
    return S3MediaStore(s3_settings)


def download_object(url):
    return httpx2.get(url, timeout=TIMEOUT_S, trust_env=False)


def store_object(store, key, lifetime=ONE_HOUR):
    """Return the signed URL of the new object."""
    store.put_object(key, BytesIO(b"encrypted image"))
    return store.create_signed_url(key, lifetime)


@pytest.mark.parametrize("byte_count", [1, 10 * 1024 * 1024])
def test_photo_uploaded_through_the_api_is_downloaded_unchanged(
    start_server, store, project, owner, asset, byte_count
):
    client = owner.connect_to(start_server(media_store=store))
    photo = project.add_record(client, build_photo(asset))
    content = secrets.token_bytes(byte_count)

    upload_photo(client, photo, content).raise_for_status()

    assert (
        download_object(client.get_json(f"/photos/{photo['recordId']}/url")["url"]).content
        == content
    )


def test_api_signs_a_url_for_1_hour(start_server, store, project, owner, asset):
    client = owner.connect_to(start_server(media_store=store))
    photo = project.add_record(client, build_photo(asset))

    url = client.get_json(f"/photos/{photo['recordId']}/url")["url"]

    assert httpx2.URL(url).params["X-Amz-Expires"] == "3600"


def test_signed_url_expires(store):
    url = store_object(store, "project/photo", timedelta(seconds=5))
    assert download_object(url).status_code == 200

    wait_until(lambda: download_object(url).status_code == 403)


def test_object_is_not_readable_without_a_signature(store):
    unsigned_url, _query = store_object(store, "project/photo").split("?")

    assert download_object(unsigned_url).status_code == 403


def test_signature_is_valid_only_for_its_object(store):
    store_object(store, "project/other")

    url = store_object(store, "project/photo").replace("project/photo", "project/other")

    assert download_object(url).status_code == 403


def test_missing_object_answers_404(store):
    assert download_object(store.create_signed_url("project/photo", ONE_HOUR)).status_code == 404


def test_deletion_removes_only_the_objects_under_the_prefix(store):
    urls = [store_object(store, key) for key in ("deleted/a", "deleted/b", "retained/a")]

    store.delete_objects("deleted/")

    assert [download_object(url).status_code for url in urls] == [404, 404, 200]


def test_incorrect_credentials_make_the_store_unavailable(monkeypatch, s3_settings):
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "incorrect")

    with pytest.raises(ApiError) as error_info:
        store_object(S3MediaStore(s3_settings), "project/photo")

    assert error_info.value.code == "media_unavailable"
