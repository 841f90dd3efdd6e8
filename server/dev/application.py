"""The application with development stand-ins for email and entitlements."""

from datetime import datetime

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.accounts.schemas import Entitlement
from app.application import create_app
from app.context import Context
from app.database import Database
from dev.settings import DevSettings


class ConsoleMailer:
    def send_code(self, email: str, code: str) -> None:
        print(f"Sign-in code for {email}: {code}", flush=True)


def grant_every_account(
    _product_id: str | None, _expires_at: datetime | None, _now: datetime
) -> Entitlement:
    return Entitlement(premium=True, product_id="development", expires_at=None)


def create_dev_app(settings: DevSettings) -> FastAPI:
    app = create_app(
        Context(
            database=Database(settings),
            secret_key=settings.secret_key.get_secret_value(),
            mailer=ConsoleMailer(),
            entitlement_policy=grant_every_account,
        )
    )
    # The browser preview runs on any host and port. The API uses no cookies.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
