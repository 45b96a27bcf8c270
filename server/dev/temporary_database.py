"""Prints the URL of a new, migrated database, and drops the database when stdin closes."""

import sys

from dev.databases import create_temporary_database

with create_temporary_database() as database_url:
    print(database_url, flush=True)
    sys.stdin.read()
