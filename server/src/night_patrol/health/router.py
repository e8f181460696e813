from fastapi import APIRouter
from sqlalchemy import select

from night_patrol.core.context import Context
from night_patrol.core.errors import DATABASE_ERRORS, ApiError

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health(context: Context) -> None:
    try:
        async with context.engine.connect() as connection:
            await connection.execute(select(1))
    except DATABASE_ERRORS as error:
        raise ApiError(503, "database_unavailable", "The database did not answer") from error
