"""Scheduled clean-up. Every worker runs every job, so each one is idempotent."""

from datetime import timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import Engine
from sqlmodel import col, delete, select

from quadrat.auth.caller import SESSION_LIFETIME
from quadrat.auth.models import DeviceSession, RateLimit, SignInCode
from quadrat.clock import get_utc_now
from quadrat.database import begin_system_transaction
from quadrat.photos.media_store import MediaStore
from quadrat.photos.service import build_project_prefix
from quadrat.projects.models import Project

DELETED_PROJECT_RETENTION = timedelta(days=30)


def delete_expired_rows(engine: Engine) -> None:
    now = get_utc_now()
    with begin_system_transaction(engine) as session:
        session.exec(delete(RateLimit).where(col(RateLimit.expires_at) < now))
        session.exec(delete(SignInCode).where(col(SignInCode.expires_at) < now))
        session.exec(
            delete(DeviceSession).where(col(DeviceSession.last_used_at) < now - SESSION_LIFETIME)
        )


def purge_deleted_projects(engine: Engine, media_store: MediaStore) -> None:
    cutoff = get_utc_now() - DELETED_PROJECT_RETENTION
    query = select(Project).where(col(Project.deleted_at) < cutoff)
    with begin_system_transaction(engine) as session:
        for project in session.exec(query.with_for_update(skip_locked=True)).all():
            media_store.delete_objects(build_project_prefix(project.id))
            session.delete(project)


def create_scheduler(engine: Engine, media_store: MediaStore) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone="UTC")
    scheduler.add_job(delete_expired_rows, "cron", minute=10, args=[engine])
    scheduler.add_job(purge_deleted_projects, "cron", minute=20, args=[engine, media_store])
    return scheduler
