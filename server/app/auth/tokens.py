"""Issues, decodes and revokes bearer tokens."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.auth.models import Token
from app.database import Database
from app.errors import InvalidTokenError

TOKEN_LIFETIME = timedelta(days=180)
ALGORITHM = "HS256"


async def issue_token(
    connection: AsyncConnection, account_id: UUID, secret_key: str, now: datetime
) -> str:
    token_id = uuid4()
    await connection.execute(
        insert(Token).values(id=token_id, account_id=account_id, expires_at=now + TOKEN_LIFETIME)
    )
    return jwt.encode({"jti": str(token_id)}, secret_key, ALGORITHM)


def decode_token(token: str, secret_key: str) -> UUID:
    """Verify the signature and return the id of the Token row, which holds the expiry."""
    try:
        return UUID(jwt.decode(token, secret_key, [ALGORITHM])["jti"])
    except jwt.InvalidTokenError:
        raise InvalidTokenError from None


async def revoke_token(database: Database, token_id: UUID) -> None:
    async with database.connect() as connection:
        await connection.execute(delete(Token).where(Token.id == token_id))
