"""The live socket. It sends `{"type": "records" | "access" | "heartbeat"}` and never any data."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.security.utils import get_authorization_scheme_param
from fastapi.websockets import WebSocketState
from sqlalchemy.exc import OperationalError

from quadrat.auth.tokens import decode_token
from quadrat.context import AppContext, ContextDep
from quadrat.dependencies import ProjectId
from quadrat.errors import ApiError
from quadrat.live.hub import NoticeQueue
from quadrat.live.subscription import Subscription, get_idle_timeout_s
from quadrat.members.models import Membership

router = APIRouter()


@router.websocket("/projects/{projectId}/live")
async def stream_notices(websocket: WebSocket, project_id: ProjectId, context: ContextDep) -> None:
    try:
        await serve_socket(websocket, project_id, context)
        close_code = status.WS_1012_SERVICE_RESTART
    except ApiError:
        close_code = status.WS_1008_POLICY_VIOLATION
    except OperationalError:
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
    while True:
        try:
            notice = await asyncio.wait_for(queue.get(), get_idle_timeout_s(membership))
        except TimeoutError:
            membership = await subscription.load_membership()
            await websocket.send_json({"type": "heartbeat"})
            continue

        if notice is None:
            return
        if notice.type == "access":
            membership = await subscription.load_membership()
        if await subscription.is_visible(membership, notice):
            await websocket.send_json({"type": notice.type})


async def close_queue_on_disconnect(websocket: WebSocket, queue: NoticeQueue) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    queue.put_nowait(None)
