"""Runs the development server on a temporary database and a free port, until SIGINT."""

import socket

import uvicorn

from dev.application import create_dev_app
from dev.database import create_temporary_database, migrate_database
from dev.settings import DevSettings

with create_temporary_database() as database_url, socket.create_server(("127.0.0.1", 0)) as listener:
    migrate_database(database_url)
    app = create_dev_app(DevSettings(database_url=database_url))
    print(f"Listening on http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
    try:
        uvicorn.Server(uvicorn.Config(app, log_level="warning")).run(sockets=[listener])
    except KeyboardInterrupt:
        pass
