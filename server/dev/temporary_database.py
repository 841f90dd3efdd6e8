"""Prints the URL of a new, empty database, and drops the database when standard input closes."""

import sys

from dev.database import create_temporary_database

with create_temporary_database() as database_url:
    print(database_url, flush=True)
    sys.stdin.read()
