"""Chooses a bundled font for each character, because ReportLab has no font fallback."""

import unicodedata
from functools import cache
from itertools import groupby
from pathlib import Path
from xml.sax.saxutils import escape

from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont

REGULAR_FONT = "Montserrat-Regular"
STRONG_FONT = "Montserrat-SemiBold"
EMOJI_FONT = "NotoEmoji-Regular"
# Tried in this order, each loaded when it is first tried. The large ones are last.
FALLBACK_FONTS = (
    EMOJI_FONT,
    "NotoSansHebrew-Regular",
    "NotoSansArabic-Regular",
    "NotoSansKR-Regular",
    "NotoSansSC-Regular",
)
# Printed for a character that no bundled font has.
REPLACEMENT_CHARACTER = "□"


@cache
def load_font(name: str) -> frozenset[str]:
    """Register the bundled font `name` and return the characters that it has."""
    font = TTFont(name, Path(__file__).parent / "fonts" / f"{name}.ttf")
    registerFont(font)
    return frozenset(map(chr, font.face.charToGlyph))


TEXT_CHARACTERS = load_font(REGULAR_FONT) & load_font(STRONG_FONT)
# A night report's round marks need it, so the fork server loads it once for every render.
load_font(EMOJI_FONT)


@cache
def find_fallback_font(character: str) -> str | None:
    """None when the style's own font has `character`, or when no font has it."""
    if character in TEXT_CHARACTERS:
        return None
    return next((name for name in FALLBACK_FONTS if character in load_font(name)), None)


def convert_to_printable(character: str) -> str:
    if character.isspace():
        return " "
    category = unicodedata.category(character)
    # Joiners and direction marks have no appearance of their own.
    if category == "Cf":
        return ""
    if category != "Cc" and (character in TEXT_CHARACTERS or find_fallback_font(character)):
        return character
    return REPLACEMENT_CHARACTER


def convert_to_markup(line: str) -> str:
    parts = []
    for font_name, run in groupby("".join(map(convert_to_printable, line)), find_fallback_font):
        text = escape("".join(run))
        parts.append(f'<font name="{font_name}">{text}</font>' if font_name else text)
    return "".join(parts)


def measure_character(character: str, style: ParagraphStyle) -> float:
    """The width in points of what `convert_to_markup` prints for `character`."""
    printable = convert_to_printable(character)
    if not printable:
        return 0
    return stringWidth(printable, find_fallback_font(printable) or style.fontName, style.fontSize)
