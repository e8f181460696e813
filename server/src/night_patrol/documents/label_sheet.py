"""QR labels to cut out, nine to a page."""

from dataclasses import dataclass
from datetime import datetime
from itertools import groupby

from reportlab.graphics.barcode.qrencoder import QRCode, QRErrorCorrectLevel
from reportlab.lib.colors import black
from reportlab.lib.enums import TA_CENTER
from reportlab.platypus import Flowable, KeepInFrame, Table

from night_patrol.documents import typography
from night_patrol.documents.blocks import build_notice
from night_patrol.documents.font_selection import REGULAR_FONT
from night_patrol.documents.pages import CONTENT_HEIGHT, CONTENT_WIDTH, build_pdf
from night_patrol.documents.typography import build_paragraph

COLUMN_COUNT = 3
ROW_COUNT = 3
LABEL_WIDTH = CONTENT_WIDTH / COLUMN_COUNT
LABEL_HEIGHT = CONTENT_HEIGHT // ROW_COUNT
LABEL_PADDING = 6
CODE_SIZE = LABEL_WIDTH - 2 * LABEL_PADDING
QUIET_ZONE_MODULES = 4

NAME_STYLE = typography.STRONG.clone("label", fontSize=12, leading=15, alignment=TA_CENTER)


@dataclass(frozen=True)
class Label:
    title: str
    qr_payload: str


class QrCode(Flowable):
    """One vector path, so that it prints sharply and has no seams between modules."""

    def __init__(self, payload: str) -> None:
        super().__init__()
        self.payload = payload
        self.width = self.height = CODE_SIZE

    def draw(self) -> None:
        code = QRCode(None, QRErrorCorrectLevel.M)
        code.addData(self.payload)
        code.make()
        path = self.canv.beginPath()
        for row_index, row in enumerate(code.modules):
            column_index = 0
            for is_dark, run in groupby(row):
                run_length = len(list(run))
                if is_dark:
                    path.rect(column_index, row_index, run_length, 1)
                column_index += run_length
        module_size = CODE_SIZE / (code.getModuleCount() + 2 * QUIET_ZONE_MODULES)
        quiet_zone = QUIET_ZONE_MODULES * module_size
        self.canv.translate(quiet_zone, CODE_SIZE - quiet_zone)
        self.canv.scale(module_size, -module_size)
        self.canv.setFillColor(black)
        self.canv.drawPath(path, stroke=0, fill=1)


def build_label(label: Label, site_name: str) -> list[Flowable]:
    text_height = LABEL_HEIGHT - CODE_SIZE - 2 * LABEL_PADDING
    texts: list[Flowable] = [
        build_paragraph(label.title, NAME_STYLE),
        build_paragraph(site_name, typography.CENTERED_CAPTION),
    ]
    return [QrCode(label.qr_payload), KeepInFrame(CODE_SIZE, text_height, texts, mode="shrink")]


def build_label_row(labels: list[Label], site_name: str) -> Table:
    return Table(
        [[build_label(label, site_name) for label in labels]],
        colWidths=LABEL_WIDTH,
        rowHeights=LABEL_HEIGHT,
        hAlign="LEFT",
        style=[
            ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
            ("GRID", (0, 0), (-1, -1), 0.5, typography.BORDER_COLOR),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("TOPPADDING", (0, 0), (-1, -1), LABEL_PADDING),
        ],
    )


def render_label_sheet(labels: list[Label], site_name: str, timezone: str, now: datetime) -> bytes:
    rows: list[Flowable] = [
        build_label_row(labels[index : index + COLUMN_COUNT], site_name)
        for index in range(0, len(labels), COLUMN_COUNT)
    ]
    content = rows or [build_notice("This site has no active checkpoint.")]
    return build_pdf(f"QR labels · {site_name}", content, timezone, now)
