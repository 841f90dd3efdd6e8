"""The production entry: `uvicorn app.main:app`."""

import logging

from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from app.application import create_app
from app.auth.mailer import SmtpMailer
from app.context import Context
from app.database import Database
from app.settings import ProductionSettings

logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
logging.getLogger("app").setLevel(logging.INFO)

try:
    settings = ProductionSettings()
except ValidationError as error:
    logging.critical("Invalid configuration: %s", error)
    # On any other exit status, Uvicorn's supervisor would restart the worker indefinitely.
    raise SystemExit(STARTUP_FAILURE) from None

app = create_app(
    Context(
        database=Database(settings),
        secret_key=settings.secret_key.get_secret_value(),
        mailer=SmtpMailer(settings),
    )
)
