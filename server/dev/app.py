from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.browser_socket import BrowserSocketMiddleware
from dev.directory_media_store import DirectoryMediaStore
from dev.fake_mailer import FakeMailer
from quadrat.app import create_app
from quadrat.settings import Settings

# Test suites sign in far more often than the production limits allow.
HOURLY_LIMIT = 1_000_000


def build_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        token_secret=SecretStr("development-only-session-token-secret"),
        database_pool_size=10,
        hourly_sign_in_limit_per_email=HOURLY_LIMIT,
        hourly_sign_in_limit_per_address=HOURLY_LIMIT,
        hourly_invite_limit=HOURLY_LIMIT,
    )


def create_dev_app(
    settings: Settings, mailer: FakeMailer, media_store: DirectoryMediaStore
) -> FastAPI:
    app = create_app(settings, mailer, media_store)
    app.include_router(mailer.build_router())
    app.include_router(media_store.build_router())
    app.add_middleware(BrowserSocketMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
