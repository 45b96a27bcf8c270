import secrets
import shutil
from datetime import timedelta
from http import HTTPStatus
from pathlib import Path
from typing import BinaryIO

import jwt
from fastapi import APIRouter, Response
from fastapi.responses import FileResponse

from quadrat.clock import get_utc_now
from quadrat.errors import ApiError, ErrorCode

SIGNING_KEY = jwt.Key.load("development-only-media-signing-secret", "HS256")


class DirectoryMediaStore:
    """A fake of S3 that keeps objects as files and serves them through expiring signed URLs."""

    def __init__(self, directory: Path, base_url: str) -> None:
        self.is_unavailable = False
        self._directory = directory
        self._base_url = base_url

    def put_object(self, key: str, content: BinaryIO) -> None:
        self._check_available()

        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        # As in S3, a reader never sees a partly written object.
        temporary_path = path.with_suffix(f".{secrets.token_hex(4)}")
        temporary_path.write_bytes(content.read())
        temporary_path.replace(path)

    def create_signed_url(self, key: str, lifetime: timedelta) -> str:
        signature = jwt.encode({"key": key, "exp": get_utc_now() + lifetime}, SIGNING_KEY)
        return f"{self._base_url}/dev/media?signature={signature}"

    def delete_objects(self, prefix: str) -> None:
        self._check_available()
        shutil.rmtree(self._directory / prefix, ignore_errors=True)

    def serve_object(self, signature: str) -> Response:
        try:
            path = self._directory / jwt.decode(signature, SIGNING_KEY, ["HS256"])["key"]
        except jwt.InvalidTokenError:
            return Response(status_code=HTTPStatus.FORBIDDEN)
        return FileResponse(path) if path.exists() else Response(status_code=HTTPStatus.NOT_FOUND)

    def build_router(self) -> APIRouter:
        router = APIRouter(include_in_schema=False)
        router.add_api_route("/dev/media", self.serve_object)
        return router

    def _check_available(self) -> None:
        if self.is_unavailable:
            raise ApiError(ErrorCode.MEDIA_UNAVAILABLE, "DirectoryMediaStore.is_unavailable is set")
