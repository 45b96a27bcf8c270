import pytest
from fastapi.testclient import TestClient

from dev.app import build_dev_settings
from dev.directory_media_store import DirectoryMediaStore
from dev.fake_mailer import FakeMailer
from quadrat.app import create_app
from tests.support.server import LOOPBACK_HOST
from tests.support.users import get_error


@pytest.fixture
def client_without_database(closed_port, tmp_path):
    settings = build_dev_settings(f"postgresql://{LOOPBACK_HOST}:{closed_port}/quadrat")
    return TestClient(create_app(settings, FakeMailer(), DirectoryMediaStore(tmp_path, "")))


@pytest.fixture
def missing_application_role(database):
    [role_name] = database.execute("SELECT app_role FROM server_state").fetchone()
    database.execute("UPDATE server_state SET app_role = %s", [f"{role_name}_missing"])
    yield
    database.execute("UPDATE server_state SET app_role = %s", [role_name])


def test_migrated_server_is_ready(server):
    assert server.http.get("/health/ready").status_code == 204


def test_liveness_answers_the_head_request_of_a_reachability_check(server):
    assert server.http.head("/health").status_code == 204


def test_liveness_does_not_depend_on_the_database(client_without_database):
    assert client_without_database.get("/health").status_code == 204


@pytest.mark.parametrize("path", ["/health/ready", "/projects"])
def test_unreachable_database_answers_503(client_without_database, user, path):
    response = client_without_database.get(path, headers=user.headers)

    assert get_error(response) == (503, "database_unavailable")


@pytest.mark.usefixtures("missing_application_role")
def test_server_is_not_ready_without_the_application_role(server):
    assert get_error(server.http.get("/health/ready")) == (503, "database_unavailable")
