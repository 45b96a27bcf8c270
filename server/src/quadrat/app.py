import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from anyio import CapacityLimiter
from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from quadrat import health
from quadrat.auth import router as auth
from quadrat.body_limit import BodyLimitMiddleware
from quadrat.context import AppContext
from quadrat.database import create_database_engine
from quadrat.errors import ErrorResponse, register_error_handlers
from quadrat.jobs import create_scheduler
from quadrat.keys import router as keys
from quadrat.live import router as live
from quadrat.live.hub import NoticeHub
from quadrat.mail import Mailer, SmtpMailer
from quadrat.members import router as members
from quadrat.photos import router as photos
from quadrat.photos.media_store import MAX_CONCURRENT_UPLOAD_COUNT, MediaStore, S3MediaStore
from quadrat.projects import router as projects
from quadrat.records import router as records
from quadrat.settings import S3Settings, Settings, SmtpSettings


def create_production_app() -> FastAPI:
    return create_app(Settings(), SmtpMailer(SmtpSettings()), S3MediaStore(S3Settings()))


def create_app(settings: Settings, mailer: Mailer, media_store: MediaStore) -> FastAPI:
    app = build_api()
    app.state.context = AppContext(
        settings=settings,
        engine=create_database_engine(settings),
        connection_slots=asyncio.Semaphore(settings.database_pool_size),
        mailer=mailer,
        media_store=media_store,
        upload_limiter=CapacityLimiter(MAX_CONCURRENT_UPLOAD_COUNT),
        notice_hub=NoticeHub(settings.database_url),
    )
    return app


def build_api() -> FastAPI:
    """Return the routes without a context, which is enough to generate the OpenAPI document."""
    error_response = {"model": ErrorResponse, "description": "Error"}
    app = FastAPI(
        title="Quadrat",
        version="0.1.0",
        lifespan=run_background_services,
        responses={"4XX": error_response, 422: error_response, 503: error_response},
        generate_unique_id_function=lambda route: to_camel(route.name),
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    for module in (health, auth, keys, projects, members, records, photos, live):
        app.include_router(module.router)
    return app


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    listener = asyncio.create_task(context.notice_hub.listen_forever())
    scheduler = create_scheduler(context.engine, context.media_store)
    scheduler.start()
    # A large batch triggers full collections, which would otherwise traverse every imported module.
    gc.freeze()

    yield

    scheduler.shutdown()
    listener.cancel()
    with suppress(asyncio.CancelledError):
        await listener
    context.engine.dispose()
