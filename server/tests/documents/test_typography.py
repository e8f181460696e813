import subprocess
import sys

import pytest

from tests.documents.text_document import render_text

LIST_FONTS_AFTER_LATIN_TEXT = """
from reportlab.pdfbase.pdfmetrics import getRegisteredFontNames
from night_patrol.documents.typography import build_paragraph
build_paragraph("Zoë Łukasz ✔")
print(getRegisteredFontNames())
"""


@pytest.mark.parametrize(
    "text",
    [
        "Zoë Łukasz Nguyễn",
        "Склад №2 Їжак",
        "北门 停车场",
        "臺灣倉庫",
        "東京の入り口 ゲート",
        "정문 주차장",
        "R&D <b>bold</b> &amp; 1 < 2",
        '</para><img src="gate.png"/>',
        r"(gate\) %s {0}",
    ],
)
def test_text_is_printed_as_typed_in_the_header_and_the_body(text):
    assert render_text(text, title=text).text.count(text) == 2


def test_combining_accent_joins_its_letter():
    assert "Café" in render_text("Cafe\u0301").text


def test_character_without_a_glyph_is_visibly_replaced():
    assert "Gate □□ 2□" in render_text("Gate ཀཁ 2\x07").text


def test_each_emoji_is_drawn_with_its_own_glyph():
    pages = {render_text(f"Gate {text}").render_page(0).tobytes() for text in ("🔥", "🚪", "□", "")}

    assert len(pages) == 4


def test_latin_text_loads_no_font_of_another_script():
    # Another process, because this one keeps the fonts that other tests have loaded.
    output = subprocess.check_output([sys.executable, "-c", LIST_FONTS_AFTER_LATIN_TEXT], text=True)

    assert "Montserrat" in output
    assert "NotoSans" not in output
