"""The production entry: `uvicorn app.main:app`."""

import logging

from app.application import create_app
from app.auth.mailer import SmtpMailer
from app.context import Context
from app.database import Database
from app.settings import ProductionSettings

logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
logging.getLogger("app").setLevel(logging.INFO)

settings = ProductionSettings()

app = create_app(
    Context(
        database=Database(settings),
        secret_key=settings.secret_key.get_secret_value(),
        mailer=SmtpMailer(settings),
    )
)
