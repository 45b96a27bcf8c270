"""Direct access to PostgreSQL: as the application role, and to control the order of a race."""

from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from httpx2 import Response
from psycopg import Connection, errors

from tests.support.projects import Project
from tests.support.users import User
from tests.support.waiting import wait_until


@contextmanager
def assume_application_role(database: Connection, user: User) -> Iterator[None]:
    """Run statements as a request of `user` does, with no route check, then roll back."""
    with database.transaction(force_rollback=True):
        database.execute("SELECT set_config('app.user_id', %s, true)", [user.id or ""])
        database.execute("SELECT set_config('role', app_role, true) FROM server_state")
        yield


def is_permitted_in_sql(database: Connection, user: User, *statements: str, **parameters) -> bool:
    """Return True if each statement succeeds, and returns or changes at least one row."""
    try:
        with assume_application_role(database, user):
            row_counts = [database.execute(sql, parameters).rowcount for sql in statements]
            database.execute("SET CONSTRAINTS ALL IMMEDIATE")
            return 0 not in row_counts
    except (errors.InsufficientPrivilege, errors.IntegrityError):
        return False


def count_blocked_transactions(database: Connection) -> int:
    database.execute("SELECT pg_stat_clear_snapshot()")
    return database.execute(
        "SELECT FROM pg_stat_activity "
        "WHERE datname = current_database() AND cardinality(pg_blocking_pids(pid)) > 0"
    ).rowcount


def race_requests(
    database: Connection, project: Project, *requests: Callable[[], Response]
) -> list[Response]:
    """Run `requests` concurrently: each has begun its transaction before the first one commits.

    They queue behind the project's lock in the given order, and the lock is then released.
    """
    futures = []
    with ThreadPoolExecutor(len(requests)) as executor, database.transaction():
        database.execute(
            "SELECT FROM project_counter WHERE project_id = %s FOR UPDATE", [project.id]
        )
        for request in requests:
            futures.append(executor.submit(request))
            wait_until(lambda: count_blocked_transactions(database) == len(futures))
    return [future.result() for future in futures]
