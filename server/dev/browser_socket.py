from starlette.types import ASGIApp, Message, Receive, Scope, Send

SUBPROTOCOL = "bearer"


class BrowserSocketMiddleware:
    """A browser cannot set a WebSocket header, so it offers the subprotocols [bearer, <token>]."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        subprotocols = scope.get("subprotocols") or []
        if len(subprotocols) != 2 or subprotocols[0] != SUBPROTOCOL:
            await self._app(scope, receive, send)
            return

        async def send_with_subprotocol(message: Message) -> None:
            if message["type"] == "websocket.accept":
                message["subprotocol"] = SUBPROTOCOL
            await send(message)

        headers = [*scope["headers"], (b"authorization", f"Bearer {subprotocols[1]}".encode())]
        await self._app({**scope, "headers": headers}, receive, send_with_subprotocol)
