"""Assembles the FastAPI application around a Context."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from app.accounts.router import router as accounts_router
from app.auth.cleanup import delete_expired_rows
from app.auth.router import router as auth_router
from app.context import Context
from app.error_handlers import add_error_handlers
from app.errors import DatabaseUnavailableError, describe_errors
from app.health import router as health_router
from app.middleware import BodyLimitMiddleware, NoStoreMiddleware
from app.sync.router import router as sync_router

CLEANUP_INTERVAL_MINUTES = 10


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: Context = app.state.context
    scheduler = AsyncIOScheduler(timezone="UTC")
    scheduler.add_job(
        delete_expired_rows,
        "interval",
        args=[context],
        minutes=CLEANUP_INTERVAL_MINUTES,
        misfire_grace_time=None,
    )
    scheduler.start()
    yield
    scheduler.shutdown()
    await context.database.engine.dispose()


def create_app(context: Context) -> FastAPI:
    app = FastAPI(
        title="Marzano API",
        summary="Email sign-in and end-to-end encrypted sync.",
        version="1.0.0",
        lifespan=run_lifespan,
        responses=describe_errors(DatabaseUnavailableError),
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        redirect_slashes=False,
        # The interactive documentation pages load scripts from a CDN.
        openapi_url=None,
    )
    app.state.context = context
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    add_error_handlers(app)
    for router in (sync_router, auth_router, accounts_router, health_router):
        app.include_router(router)
    return app
