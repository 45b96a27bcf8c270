import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from quadrat.errors import ApiError, ErrorCode
from quadrat.settings import SmtpSettings

SMTP_TIMEOUT_S = 10


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message, or raise ApiError with MAIL_UNAVAILABLE."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=settings.host)
        message.set_content(body)

        delivery = aiosmtplib.send(
            message,
            hostname=settings.host,
            port=settings.port,
            username=settings.username,
            password=settings.password.get_secret_value() if settings.password else None,
            use_tls=settings.security == "tls",
            start_tls=settings.security == "starttls",
            timeout=SMTP_TIMEOUT_S,
        )
        try:
            asyncio.run(delivery)
        except (aiosmtplib.SMTPException, OSError) as error:
            reason = f"SMTP delivery failed with {type(error).__name__}"
            raise ApiError(ErrorCode.MAIL_UNAVAILABLE, reason) from error
