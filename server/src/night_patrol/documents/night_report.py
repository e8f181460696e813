"""The night summary on paper. It lays out a SummaryResponse and reads nothing else."""

from datetime import datetime, timedelta

from reportlab.platypus import Flowable, PageBreak

from night_patrol.documents import typography
from night_patrol.documents.blocks import build_heading, build_notice, build_panel, build_table
from night_patrol.documents.local_times import format_date, format_time
from night_patrol.documents.night_tables import PeriodTables, Section
from night_patrol.documents.pages import build_pdf
from night_patrol.documents.typography import build_paragraph
from night_patrol.summary.nights import NightState
from night_patrol.summary.schemas import PeriodSummary, SummaryResponse

STATE_NOTICES = {
    NightState.UPCOMING: "This night has not started.",
    NightState.IN_PROGRESS: "This night is still in progress, so its figures may change.",
}
PROVISIONAL_NOTICE = "A phone has not finished syncing, so these figures may change."


def format_hours(period: PeriodSummary, timezone: str) -> str:
    return f"{format_time(period.starts_at, timezone)} to {format_time(period.ends_at, timezone)}"


def build_figures(summary: SummaryResponse) -> Flowable:
    completion = summary.completion
    figures = {"Checked": f"{completion.scanned_count}/{completion.total_count}"}
    if summary.rounds:
        rounds = summary.round_completion
        figures["Rounds"] = f"{rounds.complete_count}/{rounds.total_count}"
    figures["Scans"] = str(sum(len(checkpoint.scans) for checkpoint in summary.checkpoints))
    figures["Incidents"] = str(len(summary.incidents))
    figures["SOS"] = str(len(summary.sos_alerts))
    cells: list[list[Flowable]] = [
        [
            build_paragraph(value, typography.FIGURE),
            build_paragraph(caption, typography.CENTERED_CAPTION),
        ]
        for caption, value in figures.items()
    ]
    return build_panel([cells])


def build_section(section: Section) -> list[Flowable]:
    if section.rows:
        table = build_table(section.column_weights, section.rows)
        return [*build_heading(section.title), table, *filter(None, [section.legend])]
    if section.empty_text:
        empty_text = build_paragraph(section.empty_text, typography.SECONDARY)
        return [*build_heading(section.title), empty_text]
    return []


def build_daytime(summary: SummaryResponse) -> list[Flowable]:
    """Only the sections that have rows, and nothing when none has."""
    sections = PeriodTables(summary.daytime, summary.timezone).build_sections()
    content = [part for section in sections if section.rows for part in build_section(section)]
    if not content:
        return []
    hours = format_hours(summary.daytime, summary.timezone)
    subtitle = f"{format_date(summary.night)}, {hours}, not counted in the night"
    return [
        PageBreak(),
        build_paragraph("Daytime", typography.TITLE),
        build_paragraph(subtitle, typography.SECONDARY),
        *content,
    ]


def render_night_report(summary: SummaryResponse, now: datetime) -> bytes:
    dates = f"{format_date(summary.night)} to {format_date(summary.night + timedelta(days=1))}"
    subtitle = f"Night of {dates}, {format_hours(summary, summary.timezone)}"
    content = [
        build_paragraph(summary.site_name, typography.TITLE),
        build_paragraph(subtitle, typography.SECONDARY),
        build_figures(summary),
    ]
    if summary.state in STATE_NOTICES:
        content.append(build_notice(STATE_NOTICES[summary.state]))
    elif summary.is_provisional:
        content.append(build_notice(PROVISIONAL_NOTICE))
    for section in PeriodTables(summary, summary.timezone).build_sections():
        content += build_section(section)
    content += build_daytime(summary)
    title = f"Night report, {format_date(summary.night)} · {summary.site_name}"
    return build_pdf(title, content, summary.timezone, now)
