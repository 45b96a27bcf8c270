"""Fails when a route, table or function is added without access rules."""

import re

import pytest
from fastapi.routing import iter_route_contexts

from quadrat.app import build_api
from tests.access.expectations import PERMITTED_CALLERS_BY_OPERATION
from tests.access.operations import OPERATIONS
from tests.support.database import is_permitted_in_sql
from tests.support.users import User, get_error
from tests.support.values import generate_id

PUBLIC_ROUTES = {
    "GET /openapi.json",
    "GET /health",
    "GET /health/ready",
    "POST /auth/code",
    "POST /auth/verify",
    "POST /auth/login",
}
# Open to any signed-in user, because they act only on the caller's own account.
ACCOUNT_ROUTES = {
    "POST /auth/logout",
    "GET /account",
    "PATCH /account",
    "DELETE /account",
    "PUT /account/password",
    "POST /account/keys",
    "GET /account/sessions",
    "DELETE /account/sessions/{sessionId}",
    "POST /projects",
    "POST /invites/{membershipId}/accept",
    "POST /invites/{membershipId}/decline",
}
# Each has its own test in test_matrix_over_http.py.
RECORD_ROUTES = {
    "GET /projects",
    "POST /projects/{projectId}/writes",
    "GET /projects/{projectId}/records/{recordId}/revisions",
    "WEBSOCKET /projects/{projectId}/live",
    "POST /photos",
    "GET /photos/{photoId}/url",
}

PRIVILEGES_BY_TABLE = {
    "access_event": {"SELECT", "INSERT"},
    "account": {"SELECT", "UPDATE", "DELETE"},
    "account_key": {"SELECT", "INSERT"},
    "account_password": {"SELECT", "INSERT", "UPDATE"},
    "alembic_version": set(),
    "asset_assignment": {"SELECT", "INSERT", "DELETE"},
    "device_session": {"SELECT", "UPDATE", "DELETE"},
    "key_grant": {"SELECT", "INSERT", "UPDATE"},
    "membership": {"SELECT", "INSERT", "UPDATE", "DELETE"},
    "project": {"SELECT"},
    "project_counter": {"SELECT", "UPDATE"},
    "project_key_state": {"SELECT", "UPDATE"},
    "rate_limit": set(),
    "record": {"SELECT", "INSERT", "UPDATE"},
    "record_revision": {"SELECT", "INSERT"},
    "server_state": {"SELECT"},
    "sign_in_code": set(),
}

# Views are included: one would bypass the policies of its tables.
SELECT_TABLES = """
    SELECT relname, relrowsecurity FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm')
"""
SELECT_PRIVILEGES = """
    SELECT table_name, privilege_type FROM (
        SELECT grantee, table_schema, table_name, privilege_type
        FROM information_schema.table_privileges
        UNION
        SELECT grantee, table_schema, table_name, privilege_type
        FROM information_schema.column_privileges
    ) privilege, server_state
    WHERE table_schema = 'public' AND grantee::text IN (app_role, 'PUBLIC')
"""
SELECT_FUNCTIONS = "SELECT proname FROM pg_proc WHERE pronamespace = 'public'::regnamespace"


def list_routes():
    return {
        f"{method} {route.path}"
        for route in iter_route_contexts(build_api().routes)
        for method in getattr(route, "methods", None) or ["WEBSOCKET"]
        if method != "HEAD"
    }


def test_every_route_has_access_rules():
    operation_routes = {OPERATIONS[name].route for name in PERMITTED_CALLERS_BY_OPERATION}

    assert list_routes() == PUBLIC_ROUTES | ACCOUNT_ROUTES | RECORD_ROUTES | operation_routes


@pytest.mark.parametrize("route", sorted(ACCOUNT_ROUTES))
def test_account_route_requires_a_token(server, route):
    method, path = route.split()

    response = server.http.request(method, re.sub(r"\{\w+\}", generate_id(), path))

    assert get_error(response) == (401, "unauthenticated")


def test_every_table_has_row_level_security(database):
    tables = database.execute(SELECT_TABLES)

    assert [name for name, is_enabled in tables if not is_enabled] == ["alembic_version"]


def test_application_role_has_only_the_listed_privileges(database):
    privileges = {name: set() for name, _is_enabled in database.execute(SELECT_TABLES)}
    for table_name, privilege in database.execute(SELECT_PRIVILEGES):
        privileges[table_name].add(privilege)

    assert privileges == PRIVILEGES_BY_TABLE


@pytest.mark.parametrize("table_name", sorted(PRIVILEGES_BY_TABLE.keys() - {"server_state"}))
def test_unknown_user_reads_no_row(server, database, get_scenario, table_name):
    member = get_scenario("e_all").caller
    database.execute(
        "INSERT INTO account_password VALUES (%s, 'hash') ON CONFLICT DO NOTHING", [member.id]
    )
    unknown_user = User(server, id=generate_id())

    assert not is_permitted_in_sql(database, unknown_user, f"SELECT FROM {table_name}")


def test_every_security_definer_function_has_a_fixed_search_path(database):
    condition = "prosecdef AND proconfig IS DISTINCT FROM ARRAY['search_path=public, pg_temp']"

    assert database.execute(f"{SELECT_FUNCTIONS} AND {condition}").fetchall() == []


def test_other_database_roles_cannot_call_any_function(database):
    condition = "has_function_privilege('public', oid, 'EXECUTE')"

    assert database.execute(f"{SELECT_FUNCTIONS} AND {condition}").fetchall() == []
