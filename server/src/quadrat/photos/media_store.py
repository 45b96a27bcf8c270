from datetime import timedelta
from typing import BinaryIO, Protocol

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from quadrat.errors import ApiError, ErrorCode
from quadrat.settings import S3Settings

S3_CONFIG = Config(
    signature_version="s3v4",
    s3={"addressing_style": "path"},
    connect_timeout=5,
    read_timeout=30,
    retries={"total_max_attempts": 2},
)


class MediaStore(Protocol):
    def put_object(self, key: str, content: BinaryIO) -> None:
        """Store `content`, or raise ApiError with MEDIA_UNAVAILABLE."""

    def create_signed_url(self, key: str, lifetime: timedelta) -> str: ...

    def delete_objects(self, prefix: str) -> None: ...


class S3MediaStore:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.bucket
        self._client = boto3.client("s3", endpoint_url=settings.endpoint_url, config=S3_CONFIG)

    def put_object(self, key: str, content: BinaryIO) -> None:
        try:
            self._client.put_object(Bucket=self._bucket, Key=key, Body=content)
        except (BotoCoreError, ClientError) as error:
            reason = f"S3 upload failed with {type(error).__name__}"
            raise ApiError(ErrorCode.MEDIA_UNAVAILABLE, reason) from error

    def create_signed_url(self, key: str, lifetime: timedelta) -> str:
        return self._client.generate_presigned_url(
            "get_object",
            Params={"Bucket": self._bucket, "Key": key},
            ExpiresIn=int(lifetime.total_seconds()),
        )

    def delete_objects(self, prefix: str) -> None:
        paginator = self._client.get_paginator("list_objects_v2")
        for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix):
            for item in page.get("Contents", []):
                self._client.delete_object(Bucket=self._bucket, Key=item["Key"])
