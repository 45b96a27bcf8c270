"""The same expectations as over HTTP, as the application role, so only the policies decide."""

import pytest

from tests.access.expectations import (
    ACTIONS_BY_RECORD,
    PERMITTED_CALLERS_BY_OPERATION,
    is_action_expected,
)
from tests.access.operations import OPERATIONS
from tests.support.database import is_permitted_in_sql
from tests.support.writes import build_sibling

ASSIGN_NEW_ASSET = "SELECT assign_new_assets(%(project_id)s, ARRAY[%(recordId)s::uuid])"
INSERT_RECORD = """
    INSERT INTO record (id, project_id, collection, asset_id, sample_id, created_by, updated_by,
        updated_at, received_at, deleted, key_version, write_id, change_seq, ciphertext)
    VALUES (%(recordId)s, %(project_id)s, %(collection)s, %(assetId)s, %(sampleId)s,
        get_caller_id(), get_caller_id(), 0, now(), false, 1, %(writeId)s, 0, 'AAAA')
"""
UPDATE_RECORD = """
    UPDATE record SET updated_by = get_caller_id(), deleted = %(deleted)s, ciphertext = 'AAAA'
    WHERE id = %(recordId)s
"""


@pytest.mark.parametrize("table_name", ["record", "record_revision"])
@pytest.mark.parametrize("record_name", ACTIONS_BY_RECORD)
def test_select(database, scenario, record_name, table_name):
    query = f"SELECT FROM {table_name} WHERE id = %(recordId)s"
    record = scenario.records[record_name]

    is_permitted = is_permitted_in_sql(database, scenario.caller, query, **record)

    assert is_permitted == is_action_expected(scenario.caller_name, record_name, "R")


@pytest.mark.parametrize("record_name", ACTIONS_BY_RECORD)
def test_insert(database, scenario, record_name):
    write = build_sibling(scenario.records[record_name])
    needs_assignment = scenario.has_assigned_scope and write["collection"] == "asset"
    statements = [ASSIGN_NEW_ASSET, INSERT_RECORD] if needs_assignment else [INSERT_RECORD]

    is_permitted = is_permitted_in_sql(
        database, scenario.caller, *statements, **write, **scenario.ids
    )

    assert is_permitted == is_action_expected(scenario.caller_name, record_name, "C")


@pytest.mark.parametrize("action_letter", ["U", "D"])
@pytest.mark.parametrize("record_name", ACTIONS_BY_RECORD)
def test_update(database, scenario, record_name, action_letter):
    parameters = {**scenario.records[record_name], "deleted": action_letter == "D"}

    is_permitted = is_permitted_in_sql(database, scenario.caller, UPDATE_RECORD, **parameters)

    assert is_permitted == is_action_expected(scenario.caller_name, record_name, action_letter)


@pytest.mark.parametrize("operation_name", PERMITTED_CALLERS_BY_OPERATION)
def test_operation(database, scenario, operation_name):
    statement = OPERATIONS[operation_name].statement

    is_permitted = is_permitted_in_sql(database, scenario.caller, statement, **scenario.ids)

    assert is_permitted == (scenario.caller_name in PERMITTED_CALLERS_BY_OPERATION[operation_name])
