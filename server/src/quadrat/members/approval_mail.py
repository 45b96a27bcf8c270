"""Emails a project's Owner and Admins, after the response, that a key needs approval."""

import logging
from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends
from sqlmodel import col, select

from quadrat.auth.caller import Caller
from quadrat.context import ContextDep
from quadrat.errors import ApiError
from quadrat.members.access import MANAGER_ROLES
from quadrat.members.models import Membership

logger = logging.getLogger(__name__)


class ApprovalNotifier:
    def __init__(self, context: ContextDep, background_tasks: BackgroundTasks) -> None:
        self._mailer = context.mailer
        self._background_tasks = background_tasks

    def request_approval(self, caller: Caller, project_id: UUID) -> None:
        member_name = caller.get_account().get_name()
        recipients = caller.session.exec(
            select(Membership.email).where(
                Membership.project_id == project_id,
                Membership.user_id != caller.user_id,
                col(Membership.role).in_(MANAGER_ROLES),
            )
        )
        for recipient in recipients:
            self._background_tasks.add_task(self._send_request, recipient, member_name)

    async def _send_request(self, recipient: str, member_name: str) -> None:
        body = (
            f"{member_name} is waiting for approval in one of your Quadrat projects.\n\n"
            "Open the project's Members screen, compare safety numbers and tap Approve."
        )
        try:
            await self._mailer.send_mail(recipient, "A teammate is waiting for approval", body)
        except ApiError as error:
            # The app shows the same request as a banner, so the email is not retried.
            logger.error("Approval email was not sent: %s", error)


ApprovalNotifierDep = Annotated[ApprovalNotifier, Depends()]
