"""Creates, migrates and drops development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevDatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env", extra="ignore")

    database_url: str = "postgresql:///quadrat"


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def prepare_database(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_cluster(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))

    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
    command.upgrade(config, "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new database in DATABASE_URL's cluster, then drop it and its role."""
    name = f"quadrat_test_{uuid4().hex[:12]}"
    url = make_url(DevDatabaseSettings().database_url).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(database_url, name)


def drop_database(database_url: str, name: str) -> None:
    with connect_to_cluster(database_url) as connection:
        try:
            connection.execute(SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(Identifier(name)))
        except psycopg.errors.InsufficientPrivilege:
            # Only a superuser can force out an autovacuum worker, but a plain DROP cancels it.
            connection.execute(SQL("DROP DATABASE {}").format(Identifier(name)))
        connection.execute(SQL("DROP ROLE IF EXISTS {}").format(Identifier(f"{name}_app")))
