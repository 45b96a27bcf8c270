"""Starts SeaweedFS on loopback ports. Its `weed` program must be on PATH."""

import json
import subprocess
from uuid import uuid4

import boto3
import pytest
from botocore.exceptions import BotoCoreError, ClientError

from quadrat.photos.media_store import S3_CONFIG
from quadrat.settings import S3Settings
from tests.support.server import LOOPBACK_HOST, find_free_port
from tests.support.values import S3_ACCESS_KEY, S3_SECRET_KEY
from tests.support.waiting import wait_until

IDENTITY = {
    "name": "quadrat",
    "credentials": [{"accessKey": S3_ACCESS_KEY, "secretKey": S3_SECRET_KEY}],
    "actions": ["Admin", "Read", "Write", "List"],
}


@pytest.fixture(scope="session")
def endpoint_url(tmp_path_factory):
    directory = tmp_path_factory.mktemp("seaweedfs")
    config_path = directory / "s3.json"
    config_path.write_text(json.dumps({"identities": [IDENTITY]}))
    ports = {
        f"{component}.{option}": find_free_port()
        for component in ("master", "volume", "filer", "s3")
        for option in ("port", "port.grpc")
    }
    command = [
        *("weed", "server", f"-dir={directory}", "-master.telemetry=false"),
        *(f"-ip={LOOPBACK_HOST}", f"-ip.bind={LOOPBACK_HOST}"),
        *("-master.volumeSizeLimitMB=64", "-volume.max=200"),
        *("-s3", f"-s3.config={config_path}", "-s3.port.iceberg=0"),
        *(f"-{option}={port}" for option, port in ports.items()),
    ]

    with subprocess.Popen(command, cwd=directory) as process:
        yield f"http://{LOOPBACK_HOST}:{ports['s3.port']}"
        process.kill()


@pytest.fixture
def s3_settings(aws_environment, endpoint_url):
    """The settings of a new, empty bucket."""
    settings = S3Settings(bucket=uuid4().hex, endpoint_url=endpoint_url)
    client = boto3.Session().client("s3", endpoint_url=endpoint_url, config=S3_CONFIG)

    def try_create_bucket():
        try:
            return client.create_bucket(Bucket=settings.bucket)
        except (BotoCoreError, ClientError):
            # SeaweedFS is still starting.
            return None

    wait_until(try_create_bucket)
    return settings
