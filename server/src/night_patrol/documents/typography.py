"""Fonts, colors and styles, and the only way from plain text to a paragraph."""

import unicodedata
from itertools import groupby
from pathlib import Path
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_CENTER, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

REGULAR_FONT = "Montserrat-Regular"
STRONG_FONT = "Montserrat-SemiBold"
EMOJI_FONT = "NotoEmoji-Regular"
# Printed for a character that no bundled font has.
REPLACEMENT_CHARACTER = "□"

TEXT_COLOR = HexColor("#16213E")
SECONDARY_COLOR = HexColor("#55607F")
ACCENT_COLOR = HexColor("#4A66DB")
SUCCESS_COLOR = HexColor("#12794A")
DANGER_COLOR = HexColor("#C01F3C")
BORDER_COLOR = HexColor("#D3D9EC")
PANEL_COLOR = HexColor("#F1F3FC")

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=10, leading=15, textColor=TEXT_COLOR)
SECONDARY = BODY.clone("secondary", textColor=SECONDARY_COLOR)
STRONG = BODY.clone("strong", fontName=STRONG_FONT)
TITLE = STRONG.clone("title", fontSize=22, leading=28, spaceAfter=4)
HEADING = STRONG.clone("heading", fontSize=13, leading=18, spaceBefore=20, spaceAfter=6)
FIGURE = STRONG.clone("figure", fontSize=18, leading=23, alignment=TA_CENTER)
CELL = BODY.clone("cell", fontSize=8.5, leading=12)
STRONG_CELL = CELL.clone("strong_cell", fontName=STRONG_FONT)
DANGER_CELL = STRONG_CELL.clone("danger_cell", textColor=DANGER_COLOR)
CAPTION = SECONDARY.clone("caption", fontSize=8, leading=11)
CENTERED_CAPTION = CAPTION.clone("centered_caption", alignment=TA_CENTER)
RIGHT_CAPTION = CAPTION.clone("right_caption", alignment=TA_RIGHT)
OVERLINE = CAPTION.clone("overline", fontName=STRONG_FONT, fontSize=7)


def load_font(name: str) -> frozenset[str]:
    """Register the bundled font `name` and return the characters that it has."""
    font = TTFont(name, Path(__file__).parent / "fonts" / f"{name}.ttf")
    registerFont(font)
    return frozenset(map(chr, font.face.charToGlyph))


TEXT_CHARACTERS = load_font(REGULAR_FONT) & load_font(STRONG_FONT)
EMOJI_CHARACTERS = load_font(EMOJI_FONT) - TEXT_CHARACTERS


def convert_to_printable(character: str) -> str:
    category = unicodedata.category(character)
    if character.isspace():
        return " "
    # Joiners and direction marks have no appearance of their own.
    if category == "Cf":
        return ""
    has_glyph = character in TEXT_CHARACTERS or character in EMOJI_CHARACTERS
    return character if has_glyph and category != "Cc" else REPLACEMENT_CHARACTER


def convert_to_markup(line: str) -> str:
    characters = "".join(map(convert_to_printable, unicodedata.normalize("NFC", line)))
    parts = []
    for is_emoji, run in groupby(characters, lambda character: character in EMOJI_CHARACTERS):
        text = escape("".join(run))
        parts.append(f'<font name="{EMOJI_FONT}">{text}</font>' if is_emoji else text)
    return "".join(parts)


def build_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """`text` is plain text. Its line breaks are kept, and nothing in it is read as markup."""
    return Paragraph("<br/>".join(map(convert_to_markup, text.splitlines())), style)
