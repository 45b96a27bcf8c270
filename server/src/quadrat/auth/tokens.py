"""Session tokens. A token has no expiry of its own: it is valid while its session row is."""

from dataclasses import dataclass
from uuid import UUID

import jwt

from quadrat.errors import ApiError, ErrorCode
from quadrat.settings import Settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    device_session_id: UUID


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.token_secret.get_secret_value(), ALGORITHM)


def encode_token(claims: TokenClaims, settings: Settings) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.device_session_id)}
    return jwt.encode(payload, load_signing_key(settings), ALGORITHM)


def decode_token(token: str, settings: Settings) -> TokenClaims:
    key = load_signing_key(settings)
    try:
        payload = jwt.decode(token, key, [ALGORITHM], options={"require": ["sub", "sid"]})
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "Bearer token is missing or invalid") from error
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]))
