from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.context import AppContext
from app.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(context: AppContext) -> Health:
    """Succeed when the database answers."""
    async with context.database.connect() as connection:
        await connection.execute(select(1))
    return Health(status="ok")
