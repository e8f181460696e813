from collections.abc import Sequence
from datetime import date, datetime

from night_patrol.core.context import Transaction
from night_patrol.shifts.models import MAX_SHIFT_DURATION
from night_patrol.sites.models import Site
from night_patrol.summary.completion import (
    CheckpointState,
    compute_completion,
)
from night_patrol.summary.nights import (
    NightState,
    TimeWindow,
    compute_daytime_window,
    compute_night_window,
    get_night_state,
)
from night_patrol.summary.records import SiteRecords, fetch_site_records
from night_patrol.summary.rounds import (
    RoundRecord,
    collect_missed_ids,
    compute_round_completion,
    list_round_results,
)
from night_patrol.summary.scans import NO_SCANS, build_scan_points
from night_patrol.summary.schemas import (
    PeriodSummary,
    SummaryCheckpoint,
    SummaryResponse,
    SummaryScan,
    SummaryShift,
    TrailPoint,
    TrailSegment,
)
from night_patrol.summary.trail import build_polylines


async def build_summary(transaction: Transaction, site: Site, night: date) -> SummaryResponse:
    """The whole record of `night` and of the daytime before it, in a fixed number of queries."""
    now = transaction.now
    night_window = compute_night_window(night, site.timezone)
    daytime_window = compute_daytime_window(night, site.timezone)
    records = await fetch_site_records(transaction, site.id, daytime_window, night_window)
    checkpoints = records.checkpoints

    night_summary = build_period_summary(records, checkpoints, night_window, now)
    uncounted_checkpoints = [checkpoint._replace(is_counted=False) for checkpoint in checkpoints]
    daytime = build_period_summary(records, uncounted_checkpoints, daytime_window, now)
    # A night shift that starts a little before 18:00 is listed once.
    daytime.shifts = [shift for shift in daytime.shifts if shift not in night_summary.shifts]

    return SummaryResponse(
        **dict(night_summary),
        site_id=site.id,
        site_name=site.name,
        timezone=site.timezone,
        night=night,
        state=get_night_state(night_window, now),
        is_provisional=any(not shift.is_synced for shift in night_summary.shifts + daytime.shifts),
        completion=compute_completion(checkpoints),
        round_completion=compute_round_completion(night_summary.rounds),
        daytime=daytime,
    )


def build_period_summary(
    records: SiteRecords, checkpoints: Sequence[CheckpointState], window: TimeWindow, now: datetime
) -> PeriodSummary:
    checkpoint_scans = [
        (
            checkpoint,
            records.scans_by_checkpoint_id.get(checkpoint.id, NO_SCANS).slice_window(window),
        )
        for checkpoint in checkpoints
    ]
    is_finished = get_night_state(window, now) == NightState.FINISHED
    rounds = [record for record in records.rounds if record.midpoint in window]
    missed_ids = collect_missed_ids(rounds)
    rows = [
        build_checkpoint_row(checkpoint, in_window.scans, rounds, is_finished)
        for checkpoint, in_window in checkpoint_scans
        if checkpoint.is_counted or in_window.scans or checkpoint.id in missed_ids
    ]

    events = records.events
    return PeriodSummary(
        starts_at=window.start,
        ends_at=window.end,
        checkpoints=rows,
        rounds=[record.summary for record in rounds],
        incidents=[incident for incident in events.incidents if incident.occurred_at in window],
        sos_alerts=[alert for alert in events.sos_alerts if alert.started_at in window],
        quick_responses=[
            response for response in events.quick_responses if response.sent_at in window
        ],
        shifts=[shift for shift in records.shifts if is_shift_in_window(shift, window, now)],
        scan_points=[
            point
            for checkpoint, in_window in checkpoint_scans
            if in_window.scans
            for point in build_scan_points(checkpoint.name, in_window)
        ],
        trail=build_trail(records, window),
    )


def build_checkpoint_row(
    checkpoint: CheckpointState,
    scans: list[SummaryScan],
    rounds: Sequence[RoundRecord],
    is_finished: bool,
) -> SummaryCheckpoint:
    return SummaryCheckpoint(
        id=checkpoint.id,
        name=checkpoint.name,
        is_counted=checkpoint.is_counted,
        is_missed=is_finished and checkpoint.is_counted and not scans,
        round_results=list_round_results(rounds, checkpoint.id),
        scans=scans,
    )


def is_shift_in_window(shift: SummaryShift, window: TimeWindow, now: datetime) -> bool:
    worked_until = shift.ended_at or min(now, shift.started_at + MAX_SHIFT_DURATION)
    return shift.started_at in window or shift.started_at < window.start < worked_until


def build_trail(records: SiteRecords, window: TimeWindow) -> list[TrailSegment]:
    return [
        TrailSegment(
            shift_id=shift_id, points=[TrailPoint(lat=lat, lng=lng) for lat, lng in polyline]
        )
        for shift_id, pings in records.pings_by_shift_id.items()
        for polyline in build_polylines(pings, window)
    ]
