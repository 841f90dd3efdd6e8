"""Generation and hashing of one-time sign-in codes."""

import asyncio
import hmac
import secrets
from datetime import timedelta

from passlib.hash import pbkdf2_sha256

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def compute_digest(secret_key: str, *parts: str) -> bytes:
    """Return an HMAC of `parts`, which a copy of the database alone cannot enumerate."""
    return hmac.digest(secret_key.encode(), "\0".join(parts).encode(), "sha256")


async def hash_code(secret_key: str, email: str, code: str) -> str:
    return await asyncio.to_thread(pbkdf2_sha256.hash, compute_digest(secret_key, email, code))


async def verify_code_hash(secret_key: str, email: str, code: str, code_hash: str) -> bool:
    digest = compute_digest(secret_key, email, code)
    return await asyncio.to_thread(pbkdf2_sha256.verify, digest, code_hash)
