"""Scheduled clean-up. Every worker runs every job, so each one is idempotent."""

import logging
from datetime import timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import Engine
from sqlmodel import col, delete, select

from quadrat.auth.caller import SESSION_LIFETIME
from quadrat.auth.models import DeviceSession, RateLimit, SignInCode
from quadrat.clock import get_utc_now
from quadrat.database import begin_system_transaction
from quadrat.errors import ApiError
from quadrat.photos.media_store import MediaStore
from quadrat.photos.service import build_project_prefix
from quadrat.projects.models import Project

logger = logging.getLogger(__name__)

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
    with begin_system_transaction(engine) as session:
        project_ids = session.exec(select(Project.id).where(col(Project.deleted_at) < cutoff)).all()

    for project_id in project_ids:
        # The row is deleted last, so the next run retries a project whose photos remain.
        try:
            media_store.delete_objects(build_project_prefix(project_id))
        except ApiError as error:
            logger.error("Project %s was not purged: %s", project_id, error)
            continue

        with begin_system_transaction(engine) as session:
            session.exec(delete(Project).where(col(Project.id) == project_id))


def create_scheduler(engine: Engine, media_store: MediaStore) -> BackgroundScheduler:
    # By default, APScheduler skips a job that starts more than 1 s late.
    scheduler = BackgroundScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    scheduler.add_job(delete_expired_rows, "cron", minute=10, args=[engine])
    scheduler.add_job(purge_deleted_projects, "cron", minute=20, args=[engine, media_store])
    return scheduler
