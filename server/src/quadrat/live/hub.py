"""Distributes notices from one LISTEN connection to this worker's sockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from pydantic import ValidationError

from quadrat.database import CONNECT_TIMEOUT_S
from quadrat.errors import describe_database_error
from quadrat.live.notices import CHANNEL, Notice

logger = logging.getLogger(__name__)

RECONNECT_DELAY_S = 1
KEEPALIVE_INTERVAL_S = 10

# None tells the socket to close, because it may have missed a notice.
NoticeQueue = asyncio.Queue[Notice | None]


class NoticeHub:
    def __init__(self, database_url: str) -> None:
        self.is_listening = False
        self._database_url = database_url
        self._queues: defaultdict[UUID, set[NoticeQueue]] = defaultdict(set)

    @contextmanager
    def subscribe(self, project_id: UUID) -> Iterator[NoticeQueue]:
        queue = NoticeQueue()
        if not self.is_listening:
            queue.put_nowait(None)

        self._queues[project_id].add(queue)
        try:
            yield queue
        finally:
            self._queues[project_id].remove(queue)
            if not self._queues[project_id]:
                del self._queues[project_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._forward_notices()
            except (psycopg.Error, ValidationError) as error:
                logger.warning("LISTEN connection failed: %s", describe_database_error(error))

            self.is_listening = False
            for queues in self._queues.values():
                for queue in queues:
                    queue.put_nowait(None)
            await asyncio.sleep(RECONNECT_DELAY_S)

    async def _forward_notices(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_S,
            keepalives_idle=KEEPALIVE_INTERVAL_S,
            keepalives_interval=KEEPALIVE_INTERVAL_S,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self.is_listening = True
            async for message in connection.notifies():
                notice = Notice.model_validate_json(message.payload)
                for queue in self._queues.get(notice.project_id, ()):
                    queue.put_nowait(notice)
