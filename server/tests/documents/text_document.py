from datetime import UTC, datetime

from night_patrol.documents.pages import build_pdf
from night_patrol.documents.typography import build_paragraph
from tests.documents.pdf_reader import PdfReader


def render_text(text, title="Test"):
    """A document whose only content is `text`."""
    now = datetime(2027, 1, 8, tzinfo=UTC)
    return PdfReader(build_pdf(title, [build_paragraph(text)], "UTC", now))
