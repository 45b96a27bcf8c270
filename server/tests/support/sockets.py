import json
from contextlib import suppress
from uuid import uuid4

from websockets import ConnectionClosed
from websockets.sync.client import ClientConnection, connect

from quadrat.database import begin_system_transaction
from quadrat.live.notices import publish_access_notice
from tests.support.projects import Project
from tests.support.server import LOOPBACK_HOST, Server
from tests.support.users import User
from tests.support.waiting import TIMEOUT_S, wait_until


def drain_notices(server: Server) -> None:
    """Wait until the worker is listening and has received every notice of earlier requests."""
    hub, marker_id = server.context.notice_hub, uuid4()
    wait_until(lambda: hub.is_listening)
    with hub.subscribe(marker_id) as queue:
        with begin_system_transaction(server.context.engine) as session:
            publish_access_notice(session, marker_id)
        wait_until(queue.qsize)


def open_socket(user: User, project: Project) -> ClientConnection:
    drain_notices(user.server)
    url = f"ws://{LOOPBACK_HOST}:{user.server.port}{project.path}/live"
    return connect(url, additional_headers=user.headers, proxy=None, open_timeout=TIMEOUT_S)


def receive_notice(socket: ClientConnection) -> dict:
    return json.loads(socket.recv(TIMEOUT_S))


def wait_for_close_code(socket: ClientConnection) -> int:
    with suppress(ConnectionClosed):
        while True:
            receive_notice(socket)
    return socket.close_code
