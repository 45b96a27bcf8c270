"""Create the tables, the application role and its row-level security policies."""

from pathlib import Path

from alembic import op
from sqlalchemy import text

revision = "0001"
down_revision = None

SQL_DIRECTORY = Path(__file__).with_suffix("")


def upgrade() -> None:
    connection = op.get_bind()

    # Roles belong to the cluster, so the name includes the database.
    role_name = connection.execute(
        text("SELECT left(current_database(), 59) || '_app'")
    ).scalar_one()
    quoted_role = connection.dialect.identifier_preparer.quote_identifier(role_name)
    role_query = text("SELECT 1 FROM pg_roles WHERE rolname = :name")
    if not connection.scalar(role_query, {"name": role_name}):
        op.execute(f"CREATE ROLE {quoted_role} NOLOGIN")
    op.execute(f"GRANT {quoted_role} TO CURRENT_USER")

    for file_name in ("tables.sql", "functions.sql", "policies.sql"):
        script = (SQL_DIRECTORY / file_name).read_text(encoding="utf-8")
        op.execute(script.replace("{app_role}", quoted_role))

    connection.execute(
        text("INSERT INTO server_state (app_role) VALUES (:name)"), {"name": role_name}
    )
