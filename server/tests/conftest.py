"""One temporary database and one server serve the whole run. Each test creates its own users."""

import os
import socket
from contextlib import ExitStack

import psycopg
import pytest
from hypothesis import HealthCheck, settings

from dev.databases import create_temporary_database
from quadrat.auth.accounts import PASSWORD_CONTEXT
from tests.support.projects import create_project
from tests.support.server import LOOPBACK_HOST, run_server
from tests.support.users import create_user
from tests.support.values import S3_ACCESS_KEY, S3_SECRET_KEY
from tests.support.writes import build_asset

settings.register_profile(
    "default",
    max_examples=10,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
settings.register_profile(
    "thorough", settings.get_profile("default"), max_examples=300, derandomize=False
)
settings.load_profile("default")


def pytest_configure():
    # The lowest bcrypt cost: at the production cost, each hash takes about 0.25 s.
    PASSWORD_CONTEXT.update(bcrypt_sha256__rounds=4)
    # Every server in the suite is on loopback.
    os.environ["no_proxy"] = "*"


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def database(database_url):
    """A connection as the login role, which bypasses row-level security."""
    with psycopg.connect(database_url, autocommit=True, options="-c jit=off") as connection:
        yield connection


@pytest.fixture(scope="session")
def server(database_url):
    with run_server(database_url) as running_server:
        yield running_server


@pytest.fixture
def start_server(database_url):
    """Return a function that starts another worker, with its own settings, on the same database."""
    with ExitStack() as stack:
        yield lambda **options: stack.enter_context(run_server(database_url, **options))


@pytest.fixture
def user(server):
    return create_user(server)


@pytest.fixture
def owner(server):
    return create_user(server)


@pytest.fixture
def project(owner):
    return create_project(owner)


@pytest.fixture
def admin(project):
    return project.add_member("admin")


@pytest.fixture
def editor(project):
    return project.add_member("editor")


@pytest.fixture
def asset(project, owner):
    return project.add_record(owner, build_asset())


@pytest.fixture
def closed_port():
    """A loopback port that refuses connections. It stays bound, so no other process can use it."""
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_HOST, 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def aws_environment(monkeypatch):
    """Test credentials only: boto3 reads no file of the developer and no instance metadata."""
    for name in [name for name in os.environ if name.startswith("AWS_")]:
        monkeypatch.delenv(name)
    for name in ("AWS_CONFIG_FILE", "AWS_SHARED_CREDENTIALS_FILE", "BOTO_CONFIG"):
        monkeypatch.setenv(name, os.devnull)
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", S3_ACCESS_KEY)
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", S3_SECRET_KEY)
