"""Prints every value in the database of the server whose PGAPPNAME is the first argument.

Binary values are printed as raw bytes, so that plaintext in them would be found.
"""

import sys

import psycopg
from psycopg.sql import SQL, Identifier

from dev.database import connect_to_cluster
from dev.settings import DevSettings

cluster_url = DevSettings().database_url
with connect_to_cluster(cluster_url) as cluster:
    [(database_name,)] = cluster.execute(
        "SELECT DISTINCT datname FROM pg_stat_activity"
        " WHERE application_name = %s AND datname <> 'postgres'",
        [sys.argv[1]],
    )

with psycopg.connect(cluster_url, dbname=database_name) as connection:
    tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    for (table_name,) in tables.fetchall():
        for row in connection.execute(SQL("SELECT * FROM {}").format(Identifier(table_name))):
            for value in row:
                sys.stdout.buffer.write(value if isinstance(value, bytes) else str(value).encode())
                sys.stdout.buffer.write(b"\n")
