"""Runs the API under uvicorn, in a thread of the test process, on a loopback port."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Thread

import httpx2
import uvicorn
from fastapi import FastAPI

from dev.app import build_dev_settings
from dev.directory_media_store import DirectoryMediaStore
from dev.fake_mailer import FakeMailer
from quadrat.app import create_app
from quadrat.context import AppContext
from tests.support.waiting import TIMEOUT_S, wait_until

LOOPBACK_HOST = "127.0.0.1"


@dataclass(frozen=True)
class Server:
    port: int
    http: httpx2.Client
    context: AppContext

    @property
    def mailer(self):
        return self.context.mailer

    @property
    def media_store(self):
        return self.context.media_store


@contextmanager
def run_server(database_url: str, mailer=None, media_store=None, **settings) -> Iterator[Server]:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener, TemporaryDirectory() as directory:
        port = listener.getsockname()[1]
        base_url = f"http://{LOOPBACK_HOST}:{port}"
        directory_store = DirectoryMediaStore(Path(directory), base_url)
        app = create_app(
            build_dev_settings(database_url).model_copy(update=settings),
            mailer or FakeMailer(),
            media_store or directory_store,
        )
        app.include_router(directory_store.build_router())

        with (
            serve_app(app, listener),
            httpx2.Client(base_url=base_url, timeout=TIMEOUT_S, trust_env=False) as http,
        ):
            yield Server(port, http, app.state.context)


@contextmanager
def serve_app(app: FastAPI, listener: socket.socket) -> Iterator[None]:
    # A long keep-alive, so that the server never closes a connection as a test reuses it.
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_keep_alive=3600))
    thread = Thread(target=server.run, args=([listener.dup()],), daemon=True)
    thread.start()
    try:
        wait_until(lambda: server.started and app.state.context.notice_hub.is_listening)
        yield
    finally:
        server.should_exit = True
        thread.join(TIMEOUT_S)


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]
