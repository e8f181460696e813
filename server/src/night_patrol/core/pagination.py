"""Keyset pagination, newest first."""

import base64
from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import TypeAdapter
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from night_patrol.core.errors import ApiError
from night_patrol.core.schemas import ApiModel, Timestamp

Item = TypeVar("Item")
SortKey = tuple[datetime, UUID]

sort_key_adapter: TypeAdapter[SortKey] = TypeAdapter(tuple[Timestamp, UUID])


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class PageRequest(ApiModel):
    after: SortKey | None
    limit: int


async def parse_page_request(
    cursor: str | None = None, limit: Annotated[int, Query(ge=1, le=200)] = 50
) -> PageRequest:
    try:
        after = sort_key_adapter.validate_json(base64.urlsafe_b64decode(cursor)) if cursor else None
    except ValueError as error:
        raise ApiError(422, "invalid_request", "query.cursor: not a nextCursor value") from error
    return PageRequest(after=after, limit=limit)


RequestedPage = Annotated[PageRequest, Depends(parse_page_request)]


async def fetch_page(
    session: AsyncSession,
    query: Select[Item],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    page: PageRequest,
) -> tuple[Sequence[Item], str | None]:
    """Return one page of `query` and the cursor of the next, or None on the last page."""
    if page.after:
        query = query.where(tuple_(time_column, id_column) < tuple_(*map(literal, page.after)))
    query = query.order_by(time_column.desc(), id_column.desc()).limit(page.limit + 1)
    records = (await session.scalars(query)).all()
    if len(records) <= page.limit:
        return records, None
    last_record = records[page.limit - 1]
    sort_key = (getattr(last_record, time_column.key), getattr(last_record, id_column.key))
    next_cursor = base64.urlsafe_b64encode(sort_key_adapter.dump_json(sort_key)).decode()
    return records[: page.limit], next_cursor
