"""The tables of one period of the night report."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime

from reportlab.platypus import Flowable, Paragraph

from night_patrol.documents import local_times, typography
from night_patrol.documents.blocks import Cell, Row, format_enum
from night_patrol.documents.font_selection import convert_to_markup
from night_patrol.documents.right_to_left import isolate_direction
from night_patrol.documents.typography import build_paragraph
from night_patrol.emergency_responses.models import ResponsePreset
from night_patrol.scans.models import ScanFlag
from night_patrol.shifts.models import ShiftStatus
from night_patrol.summary.schemas import (
    PeriodSummary,
    RoundResult,
    RoundStatus,
    SummaryCheckpoint,
    SummaryQuickResponse,
    SummaryShift,
    SummarySosAlert,
)

FLAG_LABELS = {
    ScanFlag.AFTER_SHIFT_END: "After shift end",
    ScanFlag.DISTANT_POSITION: "Far from checkpoint",
    ScanFlag.FUTURE_TIME: "Phone clock ahead",
    ScanFlag.MOCKED_POSITION: "Simulated location",
}
PRESET_LABELS = {
    ResponsePreset.ALL_CLEAR: "All clear",
    ResponsePreset.FIRE: "Fire/smoke",
    ResponsePreset.INTRUDER: "Intruder seen",
    ResponsePreset.MEDICAL: "Medical help needed",
}
ROUND_MARKS = {
    RoundResult.SCANNED: ("\N{HEAVY CHECK MARK}", typography.SUCCESS_COLOR),
    RoundResult.MISSED: ("\N{HEAVY MULTIPLICATION X}", typography.DANGER_COLOR),
    RoundResult.PENDING: ("\N{HORIZONTAL ELLIPSIS}", typography.SECONDARY_COLOR),
    RoundResult.NOT_REQUIRED: ("\N{EN DASH}", typography.SECONDARY_COLOR),
}


def format_round_mark(result: RoundResult) -> str:
    mark, color = ROUND_MARKS[result]
    return f'<font color="{color.hexval()}">{convert_to_markup(mark)}</font>'


def build_round_legend() -> Paragraph:
    entries = [f"{format_round_mark(result)} {format_enum(result)}" for result in ROUND_MARKS]
    markup = "&nbsp; &nbsp;".join(["One mark for each round, in the order below:", *entries])
    return Paragraph(markup, typography.CAPTION.clone("legend", spaceBefore=6))


def build_status_cell(text: str, is_problem: bool) -> Flowable:
    return build_paragraph(text, typography.DANGER_CELL if is_problem else typography.CELL)


@dataclass(frozen=True)
class Section:
    title: str
    column_weights: dict[str, int]
    rows: list[Row]
    # Printed when there are no rows. Without it, an empty section is left out.
    empty_text: str | None = None
    legend: Flowable | None = None


@dataclass(frozen=True)
class PeriodTables:
    period: PeriodSummary
    timezone: str

    def build_sections(self) -> list[Section]:
        return [
            self.build_incident_section(),
            self.build_alert_section(),
            self.build_shift_section(),
            self.build_checkpoint_section(),
            self.build_round_section(),
            self.build_flagged_scan_section(),
        ]

    def format_time(self, time: datetime) -> str:
        return local_times.format_time(time, self.timezone)

    def build_checkpoint_section(self) -> Section:
        has_rounds = bool(self.period.rounds)
        round_column = {"Rounds": 26} if has_rounds else {}
        return Section(
            "Checkpoints",
            {"Checkpoint": 26} | round_column | {"Scans": 48},
            [self.build_checkpoint_row(checkpoint) for checkpoint in self.period.checkpoints],
            "The site has no active checkpoint on this night.",
            build_round_legend() if has_rounds else None,
        )

    def build_checkpoint_row(self, checkpoint: SummaryCheckpoint) -> Row:
        times_by_guard = defaultdict(list)
        for scan in checkpoint.scans:
            times_by_guard[scan.guard_name].append(self.format_time(scan.scanned_at))
        scans = "\n".join(
            f"{isolate_direction(name)}: {', '.join(times)}"
            for name, times in times_by_guard.items()
        )
        no_scans = "Missed" if checkpoint.is_missed else "Not scanned"

        cells: list[Cell] = [build_paragraph(checkpoint.name, typography.STRONG_CELL)]
        if self.period.rounds:
            marks = " ".join(map(format_round_mark, checkpoint.round_results))
            cells.append(Paragraph(marks, typography.CELL))
        return [*cells, build_status_cell(scans or no_scans, checkpoint.is_missed)]

    def build_round_section(self) -> Section:
        rows: list[Row] = [
            [
                entry.guard_name,
                str(entry.number),
                f"{self.format_time(entry.starts_at)} to {self.format_time(entry.due_at)}",
                build_status_cell(format_enum(entry.status), entry.status == RoundStatus.OVERDUE),
            ]
            for entry in self.period.rounds
        ]
        return Section("Rounds", {"Guard": 40, "Round": 12, "Time": 28, "Result": 20}, rows)

    def build_flagged_scan_section(self) -> Section:
        rows: list[Row] = [
            [
                checkpoint.name,
                self.format_time(scan.scanned_at),
                scan.guard_name,
                ", ".join(FLAG_LABELS[flag] for flag in scan.flags),
            ]
            for checkpoint in self.period.checkpoints
            for scan in checkpoint.scans
            if scan.flags
        ]
        return Section(
            "Flagged scans", {"Checkpoint": 30, "Time": 12, "Guard": 28, "Flag": 30}, rows
        )

    def build_incident_section(self) -> Section:
        rows: list[Row] = [
            [
                self.format_time(incident.occurred_at),
                [
                    build_paragraph(incident.title, typography.STRONG_CELL),
                    build_paragraph(
                        f"Incident {incident.number} · {format_enum(incident.category)}",
                        typography.CAPTION,
                    ),
                ],
                incident.guard_name,
                format_enum(incident.severity),
                format_enum(incident.status),
            ]
            for incident in self.period.incidents
        ]
        columns = {"Time": 10, "Incident": 38, "Guard": 24, "Severity": 12, "Status": 16}
        return Section("Incidents", columns, rows, "No incident reported.")

    def build_alert_section(self) -> Section:
        timed_rows = [
            *((alert.started_at, self.build_sos_row(alert)) for alert in self.period.sos_alerts),
            *(
                (item.sent_at, self.build_response_row(item))
                for item in self.period.quick_responses
            ),
        ]
        timed_rows.sort(key=lambda timed_row: timed_row[0])
        return Section(
            "SOS and quick responses",
            {"Time": 10, "Alert": 38, "Guard": 24, "Outcome": 28},
            [[self.format_time(time), *cells] for time, cells in timed_rows],
            "No SOS or quick response sent.",
        )

    def format_acknowledgement(self, alert: SummarySosAlert | SummaryQuickResponse) -> str:
        if not alert.ack_at:
            return "Not acknowledged"
        return f"Acknowledged by {alert.ack_by_name} at {self.format_time(alert.ack_at)}"

    def build_sos_row(self, alert: SummarySosAlert) -> Row:
        ending = "Still open"
        if alert.resolved_at:
            outcome = "Closed by an admin" if alert.closed_by_admin else "Safe"
            ending = f"{outcome} at {self.format_time(alert.resolved_at)}"
        title = build_paragraph("SOS", typography.DANGER_CELL)
        return [title, alert.guard_name, f"{self.format_acknowledgement(alert)}\n{ending}"]

    def build_response_row(self, response: SummaryQuickResponse) -> Row:
        texts: list[Flowable] = [
            build_paragraph(PRESET_LABELS[response.preset], typography.STRONG_CELL),
            build_paragraph(" ".join((response.note or "").split()), typography.CELL),
        ]
        return [texts, response.guard_name, self.format_acknowledgement(response)]

    def build_shift_section(self) -> Section:
        columns = {"Guard": 48, "Start": 12, "End": 12, "Notes": 28}
        rows = [self.build_shift_row(shift) for shift in self.period.shifts]
        return Section("Shifts", columns, rows, "No shift recorded.")

    def build_shift_row(self, shift: SummaryShift) -> Row:
        notes = []
        if shift.round_interval_minutes:
            notes.append(f"A round every {shift.round_interval_minutes} min")
        if shift.status == ShiftStatus.AUTO_ENDED:
            notes.append("Ended automatically")
        if shift.ended_at and not shift.is_synced:
            notes.append("The phone has not finished syncing")
        end = self.format_time(shift.ended_at) if shift.ended_at else "On shift"
        return [shift.guard_name, self.format_time(shift.started_at), end, "\n".join(notes)]
