"""The development server: the real API and PostgreSQL, with a fake mailer and media store."""

import signal
import sys
from argparse import ArgumentParser
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
import uvicorn

from dev.app import build_dev_settings, create_dev_app
from dev.databases import (
    SERVER_DIRECTORY,
    DevDatabaseSettings,
    create_temporary_database,
    prepare_database,
)
from dev.directory_media_store import DirectoryMediaStore
from dev.fake_mailer import FakeMailer


def prepare_storage(stack: ExitStack, is_temporary: bool) -> tuple[str, Path]:
    """Return the database URL and the media directory."""
    if is_temporary:
        database_url = stack.enter_context(create_temporary_database())
        return database_url, Path(stack.enter_context(TemporaryDirectory()))

    database_url = DevDatabaseSettings().database_url
    prepare_database(database_url)
    return database_url, SERVER_DIRECTORY.parent / ".cache" / "media"


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--temporary", action="store_true", help="drop all data on exit")
    arguments = parser.parse_args()

    # Uvicorn raises SIGTERM again after shutdown; the default handler would skip the clean-up.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())

    with ExitStack() as stack:
        try:
            database_url, media_directory = prepare_storage(stack, arguments.temporary)
        except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
            sys.exit(
                "Start PostgreSQL and set DATABASE_URL to a role with CREATEDB and CREATEROLE: "
                + str(error).splitlines()[0]
            )

        media_store = DirectoryMediaStore(
            media_directory, f"http://{arguments.host}:{arguments.port}"
        )
        app = create_dev_app(build_dev_settings(database_url), FakeMailer(), media_store)
        uvicorn.run(app, host=arguments.host, port=arguments.port, log_level="warning")


main()
