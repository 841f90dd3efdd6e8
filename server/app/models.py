"""Imports every domain's tables, so that `metadata` is complete for Alembic."""

from app.accounts import models as account_models  # noqa: F401
from app.auth import models as auth_models  # noqa: F401
from app.database import Model
from app.sync import models as sync_models  # noqa: F401

metadata = Model.metadata
