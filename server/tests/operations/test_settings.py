import pytest
from fastapi.testclient import TestClient

from quadrat.app import create_production_app
from tests.support.server import LOOPBACK_HOST


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, aws_environment, database_url, closed_port):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("TOKEN_SECRET", "x" * 32)
    monkeypatch.setenv("SMTP_HOST", LOOPBACK_HOST)
    monkeypatch.setenv("SMTP_PORT", str(closed_port))
    monkeypatch.setenv("SMTP_USERNAME", "quadrat")
    monkeypatch.setenv("SMTP_PASSWORD", "smtp-password")
    monkeypatch.setenv("SMTP_SENDER", "quadrat@example.com")
    monkeypatch.setenv("S3_BUCKET", "photos")
    monkeypatch.setenv("S3_ENDPOINT_URL", f"http://{LOOPBACK_HOST}:{closed_port}")


def test_production_app_starts_with_complete_settings():
    with TestClient(create_production_app()) as client:
        assert client.get("/health/ready").status_code == 204


@pytest.mark.parametrize("path", ["/dev/mailbox", "/dev/media"])
def test_production_app_has_no_development_routes(path):
    assert TestClient(create_production_app()).get(path).status_code == 404


@pytest.mark.parametrize(
    ("name", "expected_text"),
    [
        ("DATABASE_URL", "database_url"),
        ("TOKEN_SECRET", "token_secret"),
        ("SMTP_HOST", "host"),
        ("SMTP_SENDER", "sender"),
        ("SMTP_PASSWORD", "SMTP_PASSWORD"),
        ("S3_BUCKET", "bucket"),
        ("AWS_ACCESS_KEY_ID", "AWS_ACCESS_KEY_ID"),
    ],
)
def test_production_app_does_not_start_without_a_required_setting(monkeypatch, name, expected_text):
    monkeypatch.delenv(name)

    with pytest.raises(ValueError, match=expected_text):
        create_production_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("TOKEN_SECRET", "too-short-to-be-a-secret"),
        ("DATABASE_URL", "postgres://quadrat:password@/quadrat"),
        ("DATABASE_POOL_SIZE", "4000"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValueError, match=name.lower()) as error_info:
        create_production_app()

    assert value not in str(error_info.value)
