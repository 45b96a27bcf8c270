"""The production mailer against aiosmtpd on a loopback port."""

import re
import socket
import ssl
from contextlib import ExitStack
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from quadrat.mail import SmtpMailer
from quadrat.settings import SmtpSettings
from tests.support.server import LOOPBACK_HOST, find_free_port
from tests.support.users import get_error, verify_code
from tests.support.values import generate_email
from tests.support.waiting import TIMEOUT_S

CREDENTIALS = {"username": "quadrat", "password": "smtp-password"}


class Mailbox:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return self.reply

    def get_message(self):
        [envelope] = self.envelopes
        return message_from_bytes(envelope.content, policy=policy.default)


def check_credentials(_server, _session, _envelope, _mechanism, login):
    return AuthResult(success=login.password.decode() == CREDENTIALS["password"], handled=False)


def build_mailer(port, **settings):
    defaults = {"security": "none", "username": None, "password": None, "timeout_s": TIMEOUT_S}
    sender = "Quadrat <quadrat@example.com>"
    return SmtpMailer(
        SmtpSettings(host=LOOPBACK_HOST, port=port, sender=sender, **defaults | settings)
    )


def post_code_request(server, email=None):
    return server.http.post("/auth/code", json={"email": email or generate_email()})


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
def start_smtp(mailbox):
    """Return a function that starts an SMTP server and returns its port."""

    def start_controller(**options):
        controller = Controller(
            mailbox,
            LOOPBACK_HOST,
            find_free_port(),
            server_hostname="localhost",
            ready_timeout=TIMEOUT_S,
            **options,
        )
        controller.start()
        stack.callback(controller.stop)
        return controller.port

    with ExitStack() as stack:
        yield start_controller


@pytest.fixture
def tls_context(monkeypatch, tmp_path):
    """A server context whose certificate the mailer trusts, through SSL_CERT_FILE."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))

    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    return context


def test_code_delivered_by_smtp_signs_in(start_server, start_smtp, mailbox):
    server = start_server(mailer=build_mailer(start_smtp()))
    email = generate_email()

    post_code_request(server, email).raise_for_status()

    code = re.search(r"\d{6}", mailbox.get_message().get_content()).group()
    assert verify_code(server, email, code).status_code == 200


def test_invite_preserves_a_non_ascii_name(start_server, start_smtp, mailbox, project, owner):
    server = start_server(mailer=build_mailer(start_smtp()))
    owner.patch("/account", json={"displayName": "Zoë 王"})

    project.post_invite(owner.connect_to(server), generate_email()).raise_for_status()

    assert "Zoë 王" in mailbox.get_message().get_content()


@pytest.mark.parametrize("email", ["o'brien+traps@example.com", "zoë@example.com"])
def test_message_has_the_address_as_its_only_recipient(start_server, start_smtp, mailbox, email):
    post_code_request(start_server(mailer=build_mailer(start_smtp())), email).raise_for_status()

    assert [envelope.rcpt_tos for envelope in mailbox.envelopes] == [[email]]


def test_address_with_an_encoded_line_break_causes_no_server_error(start_server, start_smtp):
    server = start_server(mailer=build_mailer(start_smtp()))

    assert post_code_request(server, "=?utf-8?q?a=0Ab?=@example.com").status_code != 500


def test_starttls_with_credentials_delivers(start_server, start_smtp, tls_context):
    port = start_smtp(
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=check_credentials,
    )
    server = start_server(mailer=build_mailer(port, security="starttls", **CREDENTIALS))

    assert post_code_request(server).status_code == 204


def test_implicit_tls_delivers(start_server, start_smtp, tls_context):
    server = start_server(mailer=build_mailer(start_smtp(ssl_context=tls_context), security="tls"))

    assert post_code_request(server).status_code == 204


def test_untrusted_certificate_is_refused(monkeypatch, start_server, start_smtp, tls_context):
    monkeypatch.delenv("SSL_CERT_FILE")
    mailer = build_mailer(start_smtp(tls_context=tls_context), security="starttls")

    assert get_error(post_code_request(start_server(mailer=mailer))) == (503, "mail_unavailable")


def test_starttls_does_not_fall_back_to_plain_text(start_server, start_smtp):
    server = start_server(mailer=build_mailer(start_smtp(), security="starttls"))

    assert get_error(post_code_request(server)) == (503, "mail_unavailable")


def test_rejected_message_answers_503(start_server, start_smtp, mailbox):
    mailbox.reply = "554 Rejected"
    server = start_server(mailer=build_mailer(start_smtp()))

    assert get_error(post_code_request(server)) == (503, "mail_unavailable")


def test_refused_connection_answers_503(start_server, closed_port):
    server = start_server(mailer=build_mailer(closed_port))

    assert get_error(post_code_request(server)) == (503, "mail_unavailable")


def test_unresponsive_server_times_out_with_503(start_server):
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        server = start_server(mailer=build_mailer(listener.getsockname()[1], timeout_s=0.1))

        assert get_error(post_code_request(server)) == (503, "mail_unavailable")
