"""The parameters and expressions that the summary's queries share.

Each query is built once, because building one takes longer than running it.
"""

from collections.abc import Iterable
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    SQLColumnExpression,
    Uuid,
    and_,
    any_,
    bindparam,
    func,
)
from sqlalchemy.types import NullType

from night_patrol.shifts.models import Shift
from night_patrol.summary.nights import TimeWindow

SITE_ID: ColumnElement[UUID] = bindparam("site_id")
WINDOW_START = bindparam("start", type_=DateTime(timezone=True))
WINDOW_END = bindparam("end", type_=DateTime(timezone=True))
# With IN, each length of the list would be another prepared statement.
IS_LISTED_SHIFT = Shift.id == any_(bindparam("shift_ids", type_=ARRAY(Uuid)))


def build_parameters(site_id: UUID, window: TimeWindow) -> dict[str, object]:
    return {"site_id": site_id, "start": window.start, "end": window.end}


def match_window(column: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
    return and_(column >= WINDOW_START, column < WINDOW_END)


def aggregate_columns(columns: Iterable[ColumnElement[Any]]) -> list[ColumnElement[Any]]:
    """An array of each column of a sorted subquery. Arrays are far cheaper to read than rows.

    The subquery sorts once, where ORDER BY in each aggregate would sort once for each column.
    """
    # With NullType, the driver's list is used as it is. ARRAY would copy it item by item.
    return [func.array_agg(column, type_=NullType()).label(column.key) for column in columns]
