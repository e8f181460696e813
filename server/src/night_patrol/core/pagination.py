"""Keyset pagination. A cursor is the sort key of a page's last record."""

import base64
from collections.abc import Callable, Sequence
from datetime import datetime
from operator import attrgetter
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from night_patrol.core.errors import ApiError
from night_patrol.core.schemas import ApiModel, Timestamp

Item = TypeVar("Item")
SortKey = TypeVar("SortKey")

time_key_adapter: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[Timestamp, UUID])


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class PageRequest(ApiModel):
    cursor: str | None
    limit: int


async def parse_page_request(
    cursor: str | None = None, limit: Annotated[int, Query(ge=1, le=200)] = 50
) -> PageRequest:
    return PageRequest(cursor=cursor, limit=limit)


RequestedPage = Annotated[PageRequest, Depends(parse_page_request)]


def decode_cursor(cursor: str, key_adapter: TypeAdapter[SortKey]) -> SortKey:
    try:
        return key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ApiError(422, "invalid_request", "query.cursor: not a nextCursor value") from error


async def fetch_sorted_page(
    session: AsyncSession, query: Select[Item], limit: int, get_sort_key: Callable[[Item], object]
) -> tuple[Sequence[Item], str | None]:
    """Return the first `limit` records of `query`, and the next cursor or None on the last page."""
    records = (await session.scalars(query.limit(limit + 1))).all()
    if len(records) <= limit:
        return records, None
    sort_key = get_sort_key(records[limit - 1])
    return records[:limit], base64.urlsafe_b64encode(to_json(sort_key)).decode()


async def fetch_page(
    session: AsyncSession,
    query: Select[Item],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    page: PageRequest,
) -> tuple[Sequence[Item], str | None]:
    """One page of `query`, newest first."""
    if page.cursor:
        last_key = decode_cursor(page.cursor, time_key_adapter)
        query = query.where(tuple_(time_column, id_column) < tuple_(*map(literal, last_key)))
    query = query.order_by(time_column.desc(), id_column.desc())
    get_sort_key = attrgetter(time_column.key, id_column.key)
    return await fetch_sorted_page(session, query, page.limit, get_sort_key)
