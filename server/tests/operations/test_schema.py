"""The migrations are SQL, so nothing but this test ties the table models to them."""

import pytest
from sqlalchemy import MetaData, inspect
from sqlalchemy.dialects import postgresql
from sqlmodel import SQLModel

from dev.databases import prepare_database


def describe_columns(table):
    return {
        column.name: (get_type_name(column), column.nullable, column.primary_key)
        for column in table.columns
    }


def get_type_name(column):
    type_name = column.type.compile(postgresql.dialect())
    return "TEXT" if type_name.startswith(("VARCHAR", "TEXT")) else type_name


def test_every_table_has_a_model(server):
    table_names = set(inspect(server.context.engine).get_table_names())

    assert table_names - {"alembic_version"} == set(SQLModel.metadata.tables)


@pytest.mark.parametrize("table_name", sorted(SQLModel.metadata.tables))
def test_model_has_the_columns_of_its_table(server, table_name):
    migrated = MetaData()
    migrated.reflect(server.context.engine, only=[table_name], resolve_fks=False)

    expected_columns = describe_columns(migrated.tables[table_name])
    assert describe_columns(SQLModel.metadata.tables[table_name]) == expected_columns


def test_migrating_again_changes_nothing(database_url, project, owner, asset):
    page = project.pull_page(owner)

    prepare_database(database_url)

    assert project.pull_page(owner) == page
