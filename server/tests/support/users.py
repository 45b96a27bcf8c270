import re
from dataclasses import dataclass, replace
from functools import partialmethod

from httpx2 import Response

from tests.support.server import Server
from tests.support.values import generate_base64, generate_email


@dataclass
class User:
    """An HTTP client with one device session. With no token, it is anonymous."""

    server: Server
    id: str | None = None
    email: str | None = None
    token: str | None = None
    public_key: str | None = None

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"} if self.token else {}

    def send_request(self, method: str, path: str, **options) -> Response:
        return self.server.http.request(method, path, headers=self.headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def get_json(self, path: str, **parameters):
        return self.get(path, params=parameters).raise_for_status().json()

    def connect_to(self, server: Server) -> "User":
        return replace(self, server=server)


def get_error(response: Response) -> tuple[int, str]:
    return response.status_code, response.json()["code"]


def request_code(server: Server, email: str) -> str:
    server.http.post("/auth/code", json={"email": email}).raise_for_status()
    return re.search(r"\d{6}", server.mailer.list_messages(email.lower())[0].body).group()


def verify_code(server: Server, email: str, code: str, **fields) -> Response:
    return server.http.post("/auth/verify", json={"email": email, "code": code, **fields})


def sign_in(server: Server, email: str, **fields) -> User:
    response = verify_code(server, email, request_code(server, email), **fields)
    body = response.raise_for_status().json()
    return User(server, body["account"]["id"], body["account"]["email"], body["token"])


def post_account_key(user: User, public_key: str, is_reset: bool = False) -> Response:
    body = {"publicKey": public_key, "encryptedPrivateKey": "AAAA", "isReset": is_reset}
    return user.post("/account/keys", json=body)


def replace_account_key(user: User) -> None:
    user.public_key = generate_base64()
    post_account_key(user, user.public_key, is_reset=True).raise_for_status()


def create_user(server: Server) -> User:
    user = sign_in(server, generate_email())
    replace_account_key(user)
    return user
