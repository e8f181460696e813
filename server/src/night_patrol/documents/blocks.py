"""The parts that the reports are made of."""

from collections.abc import Mapping, Sequence

from reportlab.platypus import CondPageBreak, Flowable, Table

from night_patrol.documents import typography
from night_patrol.documents.font_selection import REGULAR_FONT
from night_patrol.documents.pages import CONTENT_WIDTH
from night_patrol.documents.typography import build_paragraph

Cell = str | Flowable | list[Flowable]
Row = Sequence[Cell]

# Enough for a heading and the first lines under it.
MIN_SECTION_HEIGHT = 110
# Only a row of at least twice this height is split between pages.
MIN_ROW_PART_HEIGHT = 150


def format_enum(value: str) -> str:
    """under_review becomes "Under review"."""
    return value.replace("_", " ").capitalize()


def build_heading(title: str, min_height: float = MIN_SECTION_HEIGHT) -> list[Flowable]:
    """Starts a new page unless `min_height` points are left on this one."""
    return [CondPageBreak(min_height), build_paragraph(title, typography.HEADING)]


def build_table(column_weights: Mapping[str, int], rows: Sequence[Row]) -> Table:
    """The keys of `column_weights` are the headers, which repeat on each page."""
    headers = [build_paragraph(header.upper(), typography.OVERLINE) for header in column_weights]
    cells = [
        [build_paragraph(cell, typography.CELL) if isinstance(cell, str) else cell for cell in row]
        for row in rows
    ]
    total_weight = sum(column_weights.values())
    return Table(
        [headers, *cells],
        colWidths=[CONTENT_WIDTH * weight / total_weight for weight in column_weights.values()],
        repeatRows=1,
        splitInRow=MIN_ROW_PART_HEIGHT,
        style=[
            ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
            ("BACKGROUND", (0, 0), (-1, 0), typography.PANEL_COLOR),
            ("LINEBELOW", (0, 1), (-1, -1), 0.5, typography.BORDER_COLOR),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("TOPPADDING", (0, 0), (-1, -1), 5),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 5),
        ],
    )


def build_panel(rows: Sequence[Row]) -> Table:
    """A tinted card with columns of equal width."""
    return Table(
        [list(row) for row in rows],
        colWidths=CONTENT_WIDTH / len(rows[0]),
        cornerRadii=[8] * 4,
        spaceBefore=12,
        style=[
            ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
            ("BACKGROUND", (0, 0), (-1, -1), typography.PANEL_COLOR),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 12),
            ("RIGHTPADDING", (0, 0), (-1, -1), 12),
            ("TOPPADDING", (0, 0), (-1, 0), 12),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 12),
        ],
    )


def build_notice(text: str) -> Table:
    return build_panel([[build_paragraph(text, typography.STRONG_CELL)]])
