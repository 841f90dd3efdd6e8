from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.accounts.schemas import Email
from app.auth.codes import CODE_LENGTH
from app.schemas import Schema


class CodeRequest(Schema):
    email: Email


class VerifyRequest(Schema):
    email: Email
    code: Annotated[str, Field(pattern=f"^[0-9]{{{CODE_LENGTH}}}$")]


class VerifyResponse(Schema):
    token: str
    account_id: UUID
