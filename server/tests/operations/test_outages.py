"""With SMTP or S3 down or slow, the affected request fails clearly and the others succeed."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import pytest

from dev.fake_mailer import FakeMailer
from quadrat.photos import service
from quadrat.photos.media_store import MAX_CONCURRENT_UPLOAD_COUNT, S3MediaStore
from quadrat.settings import S3Settings
from tests.support.projects import upload_photo
from tests.support.server import LOOPBACK_HOST
from tests.support.users import get_error
from tests.support.values import generate_email
from tests.support.waiting import wait_until
from tests.support.writes import build_asset, build_photo


class BlockingService:
    """A mailer and a media store whose calls return only after `release` is set."""

    def __init__(self):
        self.calls = []
        self.release = Event()

    async def send_mail(self, recipient, _subject, _body):
        self.calls.append(recipient)
        await asyncio.to_thread(self.release.wait)

    def put_object(self, key, _content):
        self.calls.append(key)
        self.release.wait()

    @contextmanager
    def block_requests(self, send_request, request_count=1):
        with ThreadPoolExecutor(request_count) as executor:
            for _ in range(request_count):
                executor.submit(send_request)
            try:
                wait_until(lambda: len(self.calls) == request_count)
                yield
            finally:
                self.release.set()


SLOW_REQUESTS = {
    "sign_in_code": lambda project, user: user.post("/auth/code", json={"email": user.email}),
    "invite": lambda project, user: project.post_invite(user, generate_email()),
    "resend": lambda project, user: user.post(
        f"{project.path}/members/{project.create_invite(generate_email())}/resend"
    ),
    "upload": lambda project, user: upload_photo(
        user, project.add_record(user, build_photo(build_asset()))
    ),
}


@pytest.fixture
def server_without_mail(start_server):
    mailer = FakeMailer()
    mailer.is_unavailable = True
    return start_server(mailer=mailer)


@pytest.mark.parametrize("request_name", SLOW_REQUESTS)
def test_slow_service_holds_no_database_connection(start_server, project, owner, request_name):
    slow_service = BlockingService()
    server = start_server(mailer=slow_service, media_store=slow_service, database_pool_size=1)
    client = owner.connect_to(server)

    with slow_service.block_requests(lambda: SLOW_REQUESTS[request_name](project, client)):
        assert project.push_writes(client, build_asset()) == ["applied"]


def test_upload_times_out_while_every_upload_thread_is_blocked(
    monkeypatch, start_server, project, owner, asset
):
    slow_store = BlockingService()
    client = owner.connect_to(start_server(media_store=slow_store))
    photo = project.add_record(owner, build_photo(asset))

    with slow_store.block_requests(
        lambda: upload_photo(client, photo), MAX_CONCURRENT_UPLOAD_COUNT
    ):
        monkeypatch.setattr(service, "UPLOAD_QUEUE_TIMEOUT_S", 0.05)

        assert get_error(upload_photo(client, photo)) == (503, "media_unavailable")


def test_failed_invite_email_leaves_no_invite(server_without_mail, project, owner):
    email = generate_email()

    response = project.post_invite(owner.connect_to(server_without_mail), email)

    assert get_error(response) == (503, "mail_unavailable")
    assert project.find_member(email) is None


def test_invite_can_be_accepted_while_mail_is_down(server_without_mail, project, user):
    invite_id = project.create_invite(user.email)

    response = user.connect_to(server_without_mail).post(f"/invites/{invite_id}/accept")

    assert response.status_code == 204


@pytest.mark.usefixtures("aws_environment")
def test_upload_answers_503_while_s3_is_down(start_server, closed_port, project, owner, asset):
    settings = S3Settings(bucket="photos", endpoint_url=f"http://{LOOPBACK_HOST}:{closed_port}")
    client = owner.connect_to(start_server(media_store=S3MediaStore(settings)))

    response = upload_photo(client, project.add_record(client, build_photo(asset)))

    assert get_error(response) == (503, "media_unavailable")
