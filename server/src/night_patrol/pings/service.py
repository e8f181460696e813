"""Stores pings. This is the busiest write, so a batch takes one statement and one round trip."""

from sqlalchemy import text

from night_patrol.auth.caller import CALLER_QUERY
from night_patrol.auth.tokens import AccessClaims, UnauthenticatedError
from night_patrol.core.context import AppContext
from night_patrol.core.database import connect_in_autocommit
from night_patrol.core.errors import ApiError
from night_patrol.pings.schemas import (
    InvalidPing,
    PingBatchResponse,
    PingCreate,
    RejectedPing,
)
from night_patrol.users.models import Role, User

# The `checked` rule is that of shifts.record_times.require_time_in_shift. Site membership is not
# checked: a guard who was unassigned while offline still owns the shift.
# The row lock orders the batch with `erase_user`: a batch that waited for it finds no active
# caller. It costs no further write, because the foreign key check takes the same lock.
INSERT_PINGS = text(f"""
    WITH caller AS ({CALLER_QUERY.with_only_columns(User.id, User.role)} FOR KEY SHARE OF users),
    checked AS (
        SELECT batch.*, caller.id AS guard_id,
            CASE
                WHEN shifts.id IS NULL THEN 'not_found'
                WHEN batch.at < LEAST(shifts.started_at, shifts.received_at) THEN 'outside_shift'
                WHEN shifts.status = 'ended' AND batch.at > shifts.ended_at THEN 'outside_shift'
            END AS error_code
        FROM unnest(
            CAST(:indexes AS integer[]), CAST(:ids AS uuid[]), CAST(:shift_ids AS uuid[]),
            CAST(:times AS timestamptz[]), CAST(:lats AS float8[]), CAST(:lngs AS float8[]),
            CAST(:accuracies AS float8[]), CAST(:batteries AS float8[]),
            CAST(:offline_flags AS boolean[])
        ) AS batch (index, id, shift_id, at, lat, lng, accuracy_m, battery, offline)
        JOIN caller ON caller.role = 'guard'
        LEFT JOIN shifts ON shifts.id = batch.shift_id AND shifts.guard_id = caller.id
    ),
    stored AS (
        INSERT INTO location_pings
            (id, guard_id, shift_id, at, lat, lng, accuracy_m, battery, offline, received_at)
        SELECT id, guard_id, shift_id, at, lat, lng, accuracy_m, battery, offline, :received_at
        FROM checked
        WHERE error_code IS NULL
        ON CONFLICT (id) DO NOTHING
        RETURNING id
    )
    SELECT caller.role,
        (SELECT count(*) FROM stored) AS stored_count,
        ARRAY(SELECT index FROM checked WHERE error_code = 'not_found') AS not_found_indexes,
        ARRAY(SELECT index FROM checked WHERE error_code = 'outside_shift') AS outside_shift_indexes
    FROM caller
""")


async def store_pings(
    context: AppContext, claims: AccessClaims, pings: list[PingCreate | InvalidPing]
) -> PingBatchResponse:
    valid_pings = {index: ping for index, ping in enumerate(pings) if isinstance(ping, PingCreate)}
    parameters = {
        "user_id": claims.user_id,
        "session_id": claims.session_id,
        "received_at": context.clock(),
        **build_column_arrays(valid_pings),
    }
    async with connect_in_autocommit(context.engine) as connection:
        result = (await connection.execute(INSERT_PINGS, parameters)).first()
    if not result:
        raise UnauthenticatedError("the session was revoked")
    if result.role != Role.GUARD:
        raise ApiError(403, "forbidden", f"role is {result.role}; this request needs guard")

    rejected = list_rejections(
        pings, set(result.not_found_indexes), set(result.outside_shift_indexes)
    )
    return PingBatchResponse(stored_count=result.stored_count, rejected=rejected)


def list_rejections(
    pings: list[PingCreate | InvalidPing],
    not_found_indexes: set[int],
    outside_shift_indexes: set[int],
) -> list[RejectedPing]:
    rejected = []
    for index, ping in enumerate(pings):
        if isinstance(ping, InvalidPing):
            message = ping.message
            rejected.append(
                RejectedPing(index=index, error_code="invalid_request", message=message)
            )
        elif index in not_found_indexes:
            message = f"shift {ping.shift_id} was not found"
            rejected.append(RejectedPing(index=index, error_code="not_found", message=message))
        elif index in outside_shift_indexes:
            message = f"at {ping.at.isoformat()} is outside shift {ping.shift_id}"
            rejected.append(RejectedPing(index=index, error_code="outside_shift", message=message))
    return rejected


def build_column_arrays(pings_by_index: dict[int, PingCreate]) -> dict[str, object]:
    pings = pings_by_index.values()
    return {
        "indexes": list(pings_by_index),
        "ids": [ping.id for ping in pings],
        "shift_ids": [ping.shift_id for ping in pings],
        "times": [ping.at for ping in pings],
        "lats": [ping.lat for ping in pings],
        "lngs": [ping.lng for ping in pings],
        "accuracies": [ping.accuracy_m for ping in pings],
        "batteries": [ping.battery for ping in pings],
        "offline_flags": [ping.offline for ping in pings],
    }
