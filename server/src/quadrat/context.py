"""The long-lived objects of one server process."""

import asyncio
from dataclasses import dataclass
from typing import Annotated

from anyio import CapacityLimiter
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import Engine

from quadrat.live.hub import NoticeHub
from quadrat.mail import Mailer
from quadrat.photos.media_store import MediaStore
from quadrat.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    engine: Engine
    # Requests wait here, not in the pool: a worker thread blocked on the pool can starve the
    # requests that hold its connections.
    connection_slots: asyncio.Semaphore
    mailer: Mailer
    media_store: MediaStore
    # Uploads have their own threads, so a slow media store cannot starve the other routes.
    upload_limiter: CapacityLimiter
    notice_hub: NoticeHub


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]
