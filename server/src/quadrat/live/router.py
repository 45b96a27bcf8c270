"""The live socket. It sends `{"type": "records" | "access" | "heartbeat"}` and never any data.

A records notice also has the project's new `cursor`, so the author need not pull.
"""

import asyncio
import logging
import time
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.security.utils import get_authorization_scheme_param
from fastapi.websockets import WebSocketState
from sqlalchemy.exc import DBAPIError

from quadrat.auth.tokens import decode_token
from quadrat.context import AppContext, ContextDep
from quadrat.dependencies import ProjectId
from quadrat.errors import ApiError, describe_database_error
from quadrat.live.hub import NoticeQueue
from quadrat.live.subscription import Subscription, limit_to_expiry
from quadrat.members.models import Membership

logger = logging.getLogger(__name__)
router = APIRouter()

HEARTBEAT_INTERVAL_S = 20


@router.websocket("/projects/{projectId}/live")
async def stream_notices(websocket: WebSocket, project_id: ProjectId, context: ContextDep) -> None:
    try:
        await serve_socket(websocket, project_id, context)
        close_code = status.WS_1012_SERVICE_RESTART
    except ApiError:
        close_code = status.WS_1008_POLICY_VIOLATION
    except DBAPIError as error:
        logger.error("Live socket query failed: %s", describe_database_error(error.orig))
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except WebSocketDisconnect:
        return

    if websocket.client_state != WebSocketState.DISCONNECTED:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)


async def serve_socket(websocket: WebSocket, project_id: ProjectId, context: AppContext) -> None:
    _scheme, token = get_authorization_scheme_param(websocket.headers.get("authorization"))
    subscription = Subscription(context, decode_token(token, context.settings), project_id)

    # Subscribing first means that no change can fall between the access check and the first notice.
    with context.notice_hub.subscribe(project_id) as queue:
        membership = await subscription.load_membership()
        await websocket.accept()
        disconnect_watcher = asyncio.create_task(close_queue_on_disconnect(websocket, queue))
        try:
            await send_notices(websocket, subscription, membership, queue)
        finally:
            disconnect_watcher.cancel()


async def send_notices(
    websocket: WebSocket, subscription: Subscription, membership: Membership, queue: NoticeQueue
) -> None:
    # A deadline, not an idle timeout: notices that the member may not see must not postpone it.
    heartbeat_deadline_s = time.monotonic() + HEARTBEAT_INTERVAL_S
    while True:
        timeout_s = limit_to_expiry(heartbeat_deadline_s - time.monotonic(), membership)
        try:
            notice = await asyncio.wait_for(queue.get(), timeout_s)
        except TimeoutError:
            membership = await subscription.load_membership()
            await websocket.send_json({"type": "heartbeat"})
            heartbeat_deadline_s = time.monotonic() + HEARTBEAT_INTERVAL_S
            continue

        if notice is None:
            return
        if notice.type == "access":
            membership = await subscription.load_membership()
        if await subscription.is_visible(membership, notice):
            await websocket.send_json(
                notice.model_dump(include={"type", "cursor"}, exclude_none=True)
            )


async def close_queue_on_disconnect(websocket: WebSocket, queue: NoticeQueue) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    queue.put_nowait(None)
