from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import BinaryIO, Protocol

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from quadrat.errors import ApiError, ErrorCode
from quadrat.settings import S3Settings

MAX_CONCURRENT_UPLOAD_COUNT = 16

S3_CONFIG = Config(
    signature_version="s3v4",
    s3={"addressing_style": "path"},
    connect_timeout=5,
    read_timeout=30,
    retries={"total_max_attempts": 2},
    max_pool_connections=MAX_CONCURRENT_UPLOAD_COUNT,
)


class MediaStore(Protocol):
    """Each method raises ApiError with MEDIA_UNAVAILABLE if the store fails."""

    def put_object(self, key: str, content: BinaryIO) -> None: ...

    def create_signed_url(self, key: str, lifetime: timedelta) -> str: ...

    def delete_objects(self, prefix: str) -> None: ...


class S3MediaStore:
    def __init__(self, settings: S3Settings) -> None:
        session = boto3.Session()
        if session.get_credentials() is None:
            raise ValueError("no S3 credentials; set AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY")

        self._bucket = settings.bucket
        self._client = session.client("s3", endpoint_url=settings.endpoint_url, config=S3_CONFIG)

    def put_object(self, key: str, content: BinaryIO) -> None:
        with convert_s3_errors("upload"):
            self._client.put_object(Bucket=self._bucket, Key=key, Body=content)

    def create_signed_url(self, key: str, lifetime: timedelta) -> str:
        with convert_s3_errors("URL signing"):
            return self._client.generate_presigned_url(
                "get_object",
                Params={"Bucket": self._bucket, "Key": key},
                ExpiresIn=int(lifetime.total_seconds()),
            )

    def delete_objects(self, prefix: str) -> None:
        paginator = self._client.get_paginator("list_objects_v2")
        with convert_s3_errors("deletion"):
            for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix):
                for item in page.get("Contents", []):
                    self._client.delete_object(Bucket=self._bucket, Key=item["Key"])


@contextmanager
def convert_s3_errors(operation_name: str) -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        reason = f"S3 {operation_name} failed with {type(error).__name__}"
        raise ApiError(ErrorCode.MEDIA_UNAVAILABLE, reason) from error
