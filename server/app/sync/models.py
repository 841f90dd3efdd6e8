from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.accounts.models import Account
from app.database import Model


class SyncKey(Model):
    """The public parameters of an account's encryption key, and the counters of its records.

    Records belong to this row: a push locks it, and deleting it deletes them.
    """

    __tablename__ = "sync_keys"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    key_id: Mapped[UUID]
    kdf: Mapped[dict[str, object]] = mapped_column(JSONB)
    salt: Mapped[bytes]
    verifier: Mapped[bytes]
    record_count: Mapped[int] = mapped_column(default=0)
    last_changed_at: Mapped[datetime | None]


class Record(Model):
    """`updated_at` is the client's time and settles conflicts; `changed_at` orders the pull."""

    __tablename__ = "records"
    __table_args__ = (Index(None, "account_id", "changed_at", unique=True),)

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(SyncKey.account_id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[str]
    updated_at: Mapped[datetime]
    deleted: Mapped[bool]
    ciphertext: Mapped[bytes]
    changed_at: Mapped[datetime]
