"""Statements that no route sends, and that the database must refuse if a faulty one ever does."""

import pytest

from tests.support.database import assume_application_role, is_permitted_in_sql

APPEND_REVISION = """
    INSERT INTO record_revision
    SELECT id, project_id, collection, asset_id, sample_id, created_by, %(author_id)s, updated_at,
        received_at, deleted, key_version, code_hash, gen_random_uuid(), change_seq, 'AAAA', true
    FROM record WHERE id = %(asset_id)s
"""


@pytest.fixture
def is_permitted_for(database, get_scenario):
    def check_statement(caller_name, statement, **parameters):
        scenario = get_scenario(caller_name)
        return is_permitted_in_sql(
            database, scenario.caller, statement, **scenario.ids, **parameters
        )

    return check_statement


def test_owner_can_append_to_the_access_log(is_permitted_for):
    statement = "INSERT INTO access_event (project_id, action) VALUES (%(project_id)s, 'removed')"

    assert is_permitted_for("owner", statement)


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE access_event SET subject_name = 'Edited'",
        "DELETE FROM access_event",
        "TRUNCATE access_event",
        "DELETE FROM project WHERE id = %(project_id)s",
    ],
)
def test_owner_cannot_edit_the_access_log(is_permitted_for, statement):
    assert not is_permitted_for("owner", statement)


@pytest.mark.parametrize(
    ("column_name", "value"),
    [("created_at", "'2001-01-01'"), ("actor_id", "%(teammate_id)s"), ("actor_name", "'Other'")],
)
def test_owner_cannot_choose_the_actor_or_time_of_an_event(is_permitted_for, column_name, value):
    statement = (
        f"INSERT INTO access_event (project_id, action, {column_name}) "
        f"VALUES (%(project_id)s, 'removed', {value})"
    )

    assert not is_permitted_for("owner", statement)


@pytest.mark.parametrize(
    "assignment",
    [
        "collection = 'shape', asset_id = NULL",
        "asset_id = id",
        "sample_id = NULL",
        "project_id = project_id",
        "created_by = get_caller_id()",
    ],
)
def test_identity_of_a_record_is_immutable(is_permitted_for, assignment):
    statement = (
        f"UPDATE record SET updated_by = get_caller_id(), {assignment} WHERE id = %(asset_id)s"
    )

    assert not is_permitted_for("owner", statement)


@pytest.mark.parametrize(
    "statement",
    [
        "DELETE FROM record WHERE id = %(asset_id)s",
        "DELETE FROM record_revision WHERE id = %(asset_id)s",
        "UPDATE record_revision SET ciphertext = 'AAAA' WHERE id = %(asset_id)s",
        "UPDATE record SET updated_by = %(teammate_id)s WHERE id = %(asset_id)s",
    ],
)
def test_owner_cannot_rewrite_the_history_of_a_record(is_permitted_for, statement):
    assert not is_permitted_for("owner", statement)


def test_revision_cannot_be_attributed_to_another_user(get_scenario, is_permitted_for):
    scenario = get_scenario("editor")

    assert is_permitted_for("editor", APPEND_REVISION, author_id=scenario.caller.id)
    assert not is_permitted_for("editor", APPEND_REVISION, author_id=scenario.teammate.id)


def test_viewer_cannot_append_a_revision(get_scenario, is_permitted_for):
    author_id = get_scenario("viewer").caller.id

    assert not is_permitted_for("viewer", APPEND_REVISION, author_id=author_id)


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE membership SET role = 'owner' WHERE id = %(own_membership_id)s",
        "UPDATE project SET owner_id = get_caller_id() WHERE id = %(project_id)s",
        "SELECT transfer_ownership(%(project_id)s, get_caller_id())",
        "SELECT WHERE create_project(%(project_id)s, 'AAAA')",
    ],
)
def test_admin_cannot_replace_the_owner(is_permitted_for, statement):
    assert not is_permitted_for("admin", statement)


def test_owner_cannot_transfer_to_a_non_member(is_permitted_for, user):
    statement = "SELECT transfer_ownership(%(project_id)s, %(user_id)s)"

    assert not is_permitted_for("owner", statement, user_id=user.id)


def test_owner_cannot_add_a_member_without_an_invite(is_permitted_for, user):
    statement = (
        "INSERT INTO membership (project_id, user_id, email, role, status) "
        "VALUES (%(project_id)s, %(user_id)s, %(email)s, 'viewer', 'active')"
    )

    assert not is_permitted_for("owner", statement, user_id=user.id, email=user.email)


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE membership SET asset_scope = 'all' WHERE id = %(own_membership_id)s",
        "INSERT INTO asset_assignment VALUES (%(own_membership_id)s, %(asset_id)s)",
    ],
)
def test_limited_editor_cannot_widen_their_scope(is_permitted_for, statement):
    assert not is_permitted_for("e_assets", statement)


def test_assign_new_assets_ignores_an_existing_asset(database, get_scenario):
    scenario = get_scenario("e_assets")

    with assume_application_role(database, scenario.caller):
        database.execute(
            "SELECT assign_new_assets(%(project_id)s, ARRAY[%(asset_id)s::uuid])", scenario.ids
        )
        cursor = database.execute("SELECT FROM record WHERE id = %(asset_id)s", scenario.ids)

    assert cursor.rowcount == 0


def test_accept_invite_ignores_the_invite_of_another_user(database, get_scenario):
    scenario = get_scenario("non_member")

    with assume_application_role(database, scenario.caller):
        database.execute("SELECT accept_invite(%(invite_id)s)", scenario.ids)
        cursor = database.execute("SELECT FROM project WHERE id = %(project_id)s", scenario.ids)

    assert cursor.rowcount == 0


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT FROM list_approved_user_ids(%(project_id)s)",
        "SELECT FROM list_contributors() WHERE project_id = %(project_id)s",
        "SELECT count(*) FROM list_used_code_hashes(%(project_id)s, '{}')",
        "SELECT WHERE is_created_by_other_user(%(asset_id)s)",
    ],
)
def test_functions_reveal_nothing_to_a_non_member(is_permitted_for, statement):
    assert is_permitted_for("editor", statement)
    assert not is_permitted_for("non_member", statement)


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT FROM account_key WHERE user_id = %(teammate_id)s",
        "SELECT FROM device_session WHERE user_id = %(teammate_id)s",
        "INSERT INTO account_password VALUES (%(teammate_id)s, 'hash')",
        "UPDATE account SET public_key = 'AAAA' WHERE id = %(teammate_id)s",
        "DELETE FROM account WHERE id = %(teammate_id)s",
    ],
)
def test_owner_has_no_access_to_the_account_of_a_member(is_permitted_for, statement):
    assert not is_permitted_for("owner", statement)
