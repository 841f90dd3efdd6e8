from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from app.accounts.models import Account
from app.database import Model


class SignInChallenge(Model):
    """The pending code and the lockout state of an email address, with or without an account."""

    __tablename__ = "sign_in_challenges"

    email_digest: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    code_expires_at: Mapped[datetime | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
    expires_at: Mapped[datetime]


class RateLimitEvent(Model):
    """One event that counts against a sliding-window limit until `expires_at`."""

    __tablename__ = "rate_limit_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    limit_name: Mapped[str]
    subject_digest: Mapped[bytes] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class Token(Model):
    """A bearer token, which is valid only while its row exists. `id` is the JWT's `jti` claim."""

    __tablename__ = "tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
