from datetime import UTC, datetime

import pytest

from night_patrol.documents.pages import build_pdf
from night_patrol.documents.typography import build_paragraph
from tests.documents.pdf_reader import PdfReader


def render_text(text):
    now = datetime(2027, 1, 8, tzinfo=UTC)
    return PdfReader(build_pdf(text, [build_paragraph(text)], "UTC", now))


@pytest.mark.parametrize(
    "text",
    [
        "Zoë Łukasz Nguyễn",
        "Склад №2 Їжак",
        "R&D <b>bold</b> &amp; 1 < 2",
        '</para><img src="gate.png"/>',
        r"(gate\) %s {0}",
    ],
)
def test_text_is_printed_as_typed(text):
    assert text in render_text(text).text


def test_combining_accent_joins_its_letter():
    assert "Café" in render_text("Cafe\u0301").text


def test_character_without_a_glyph_is_visibly_replaced():
    assert "Gate □□ 2□" in render_text("Gate 北门 2\x07").text


def test_each_emoji_is_drawn_with_its_own_glyph():
    pages = {render_text(f"Gate {text}").render_page(0).tobytes() for text in ("🔥", "🚪", "□", "")}

    assert len(pages) == 4
