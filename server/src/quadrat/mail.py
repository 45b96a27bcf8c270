import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from quadrat.errors import ApiError, ErrorCode
from quadrat.settings import SmtpSettings


class Mailer(Protocol):
    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message, or raise ApiError with MAIL_UNAVAILABLE."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole delivery.
            async with asyncio.timeout(self._settings.timeout_s):
                await self._deliver_message(recipient, subject, body)
        # ValueError: the address is valid, but cannot be written in a header or a command.
        except (aiosmtplib.SMTPException, OSError, ValueError) as error:
            # The server's reply is omitted because it can quote the message.
            reason = f"SMTP delivery failed with {type(error).__name__}"
            raise ApiError(ErrorCode.MAIL_UNAVAILABLE, reason) from error

    async def _deliver_message(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=settings.host)
        message.set_content(body)

        await aiosmtplib.send(
            message,
            # Not taken from the To header, whose parser decodes "=?...?=" into another address.
            recipients=[recipient],
            hostname=settings.host,
            port=settings.port,
            username=settings.username,
            password=settings.password.get_secret_value() if settings.password else None,
            use_tls=settings.security == "tls",
            start_tls=settings.security == "starttls",
        )
