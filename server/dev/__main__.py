"""The development entry: `python -m dev`."""

import psycopg
import uvicorn
from sqlalchemy import make_url

from dev.application import create_dev_app
from dev.database import create_database_if_missing, migrate_database
from dev.settings import DevSettings


def main() -> None:
    settings = DevSettings()
    try:
        create_database_if_missing(settings.database_url)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        # The exit status is 0, because the app runs without the server.
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        print(
            f"Sync server not started: cannot use {make_url(settings.database_url)} ({reason}). "
            "Start PostgreSQL and create that role with CREATEDB, or set DATABASE_URL."
        )
        return
    migrate_database(settings.database_url)
    # An access log of five-second polls would bury the sign-in codes.
    uvicorn.run(create_dev_app(settings), host=settings.host, port=settings.port, access_log=False)


if __name__ == "__main__":
    main()
