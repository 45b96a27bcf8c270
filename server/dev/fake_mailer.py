from dataclasses import dataclass

from fastapi import APIRouter

from quadrat.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


class FakeMailer:
    def __init__(self) -> None:
        self.is_unavailable = False
        self._messages: list[MailMessage] = []

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        if self.is_unavailable:
            raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "FakeMailer.is_unavailable is set")
        self._messages.append(MailMessage(recipient, subject, body))

    def list_messages(self, recipient: str | None = None) -> list[MailMessage]:
        """Return the messages to `recipient`, or to anyone, newest first."""
        return [
            message
            for message in reversed(self._messages)
            if recipient in (None, message.recipient)
        ]

    def build_router(self) -> APIRouter:
        router = APIRouter(include_in_schema=False)
        router.add_api_route("/dev/mailbox", self.list_messages)
        return router
