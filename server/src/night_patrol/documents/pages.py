"""The A4 page that every document shares: brand, running title, time zone and page number."""

from datetime import datetime
from io import BytesIO

from reportlab.lib.colors import white
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from night_patrol.documents import typography
from night_patrol.documents.font_selection import REGULAR_FONT, STRONG_FONT
from night_patrol.documents.local_times import format_date_time

BRAND_NAME = "Night Patrol Guard"
PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 46
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
CONTENT_BOTTOM = 58
CONTENT_HEIGHT = PAGE_HEIGHT - CONTENT_BOTTOM - 88
HEADER_CENTER = PAGE_HEIGHT - 48
FOOTER_BASELINE = 34
BRAND_MARK_SIZE = 26
BRAND_WIDTH = 150
PAGE_COUNT_FORM = "page_count"
PAGE_COUNT_LEFT = PAGE_WIDTH - MARGIN - 10


def set_footer_style(canvas: Canvas) -> None:
    canvas.setFont(REGULAR_FONT, typography.CAPTION.fontSize)
    canvas.setFillColor(typography.SECONDARY_COLOR)


class PageCountCanvas(Canvas):
    """Each footer refers to a form that is defined last, when the page count is known."""

    def save(self) -> None:
        self.beginForm(PAGE_COUNT_FORM)
        set_footer_style(self)
        self.drawString(PAGE_COUNT_LEFT, FOOTER_BASELINE, str(self.getPageNumber() - 1))
        self.endForm()
        super().save()


def draw_brand_mark(canvas: Canvas) -> None:
    """The app's icon, on its 72-unit grid with y pointing down."""
    canvas.saveState()
    canvas.translate(MARGIN, HEADER_CENTER + BRAND_MARK_SIZE / 2)
    canvas.scale(BRAND_MARK_SIZE / 72, -BRAND_MARK_SIZE / 72)
    canvas.setFillColor(typography.ACCENT_COLOR)
    canvas.roundRect(0, 0, 72, 72, 20, stroke=0, fill=1)
    canvas.setFillColor(white)
    canvas.circle(36, 36, 8, stroke=0, fill=1)
    canvas.setFillColor(typography.ACCENT_COLOR)
    canvas.circle(40.5, 31.5, 6.5, stroke=0, fill=1)
    shield = canvas.beginPath()
    shield.moveTo(36, 15)
    shield.curveTo(40, 18.5, 45.5, 20.5, 51, 20.5)
    shield.lineTo(51, 37)
    shield.curveTo(51, 47, 44.5, 53, 36, 56.5)
    shield.curveTo(27.5, 53, 21, 47, 21, 37)
    shield.lineTo(21, 20.5)
    shield.curveTo(26.5, 20.5, 32, 18.5, 36, 15)
    shield.close()
    canvas.setStrokeColor(white)
    canvas.setLineWidth(3.5)
    canvas.setLineJoin(1)
    canvas.drawPath(shield)
    canvas.restoreState()


def draw_header(canvas: Canvas, title: str) -> None:
    draw_brand_mark(canvas)
    canvas.setFont(STRONG_FONT, 11)
    canvas.setFillColor(typography.TEXT_COLOR)
    canvas.drawString(MARGIN + BRAND_MARK_SIZE + 8, HEADER_CENTER - 4, BRAND_NAME)
    paragraph = typography.build_paragraph(title, typography.RIGHT_CAPTION)
    _, height = paragraph.wrap(CONTENT_WIDTH - BRAND_WIDTH, PAGE_HEIGHT)
    paragraph.drawOn(canvas, MARGIN + BRAND_WIDTH, HEADER_CENTER - height / 2)
    canvas.setStrokeColor(typography.ACCENT_COLOR)
    canvas.line(MARGIN, HEADER_CENTER - 23, PAGE_WIDTH - MARGIN, HEADER_CENTER - 23)


def draw_footer(canvas: Canvas, note: str) -> None:
    set_footer_style(canvas)
    canvas.drawString(MARGIN, FOOTER_BASELINE, note)
    canvas.drawRightString(PAGE_COUNT_LEFT, FOOTER_BASELINE, f"Page {canvas.getPageNumber()} of ")
    canvas.doForm(PAGE_COUNT_FORM)


def build_pdf(title: str, content: list[Flowable], timezone: str, created_at: datetime) -> bytes:
    note = f"Created {format_date_time(created_at, timezone)}. All times are {timezone}."

    def decorate_page(canvas: Canvas, _document: BaseDocTemplate) -> None:
        canvas.saveState()
        draw_header(canvas, title)
        draw_footer(canvas, note)
        canvas.restoreState()

    frame = Frame(MARGIN, CONTENT_BOTTOM, CONTENT_WIDTH, CONTENT_HEIGHT, 0, 0, 0, 0)
    output = BytesIO()
    BaseDocTemplate(
        output,
        author=BRAND_NAME,
        creator=BRAND_NAME,
        initialFontName=REGULAR_FONT,
        lang="en",
        pagesize=A4,
        pageTemplates=[PageTemplate(frames=[frame], onPage=decorate_page)],
        subject=title,
        title=title,
    ).build(content, canvasmaker=PageCountCanvas)
    return output.getvalue()
