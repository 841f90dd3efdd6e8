"""The operator's command line for entitlements: `python -m app.cli --help`."""

import asyncio
from argparse import ArgumentParser, ArgumentTypeError, Namespace
from collections.abc import Callable

from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from app.accounts import service
from app.accounts.entitlements import evaluate_grant
from app.accounts.schemas import AccountResponse, normalize_email
from app.context import get_utc_time
from app.database import Database
from app.schemas import parse_time
from app.settings import DatabaseSettings


def create_argument_type(parse: Callable[[str], object]) -> Callable[[str], object]:
    """Wrap `parse` so that argparse prints the message of its ValueError."""

    def parse_argument(value: str) -> object:
        try:
            return parse(value)
        except ValueError as error:
            raise ArgumentTypeError(error) from None

    return parse_argument


def build_parser() -> ArgumentParser:
    parser = ArgumentParser(
        prog="python -m app.cli", description="Manage premium entitlements in DATABASE_URL."
    )
    commands = parser.add_subparsers(dest="command", required=True)
    grant = commands.add_parser("grant", help="grant premium, creating the account if necessary")
    revoke = commands.add_parser("revoke", help="revoke premium; synced records are kept")
    show = commands.add_parser("show", help="print the entitlement")
    for command in (grant, revoke, show):
        command.add_argument("email", type=create_argument_type(normalize_email))
    grant.add_argument("--product-id", default="premium", help="default: %(default)s")
    grant.add_argument(
        "--expires-at",
        type=create_argument_type(parse_time),
        help="ISO 8601 with an offset, such as 2030-01-31T00:00Z; default: never",
    )
    return parser


async def run_command(database: Database, arguments: Namespace) -> AccountResponse:
    email = arguments.email
    try:
        if arguments.command == "grant":
            await service.grant_premium(database, email, arguments.product_id, arguments.expires_at)
        elif arguments.command == "revoke":
            await service.revoke_premium(database, email)
        product_id, expires_at = await service.get_grant(database, email)
    finally:
        await database.engine.dispose()
    entitlement = evaluate_grant(product_id, expires_at, get_utc_time())
    return AccountResponse(email=email, entitlement=entitlement)


def main() -> None:
    arguments = build_parser().parse_args()
    try:
        account = asyncio.run(run_command(Database(DatabaseSettings()), arguments))
    except (service.UnknownAccountError, OperationalError, ValidationError) as error:
        raise SystemExit(f"error: {error}") from None
    except ProgrammingError as error:
        reason = str(error.orig).partition("\n")[0]
        raise SystemExit(f"error: {reason}. Has `alembic upgrade head` been run?") from None
    print(account.model_dump_json(by_alias=True))


if __name__ == "__main__":
    main()
