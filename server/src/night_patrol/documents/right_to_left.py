"""Arabic and Hebrew text. ReportLab reorders no paragraph that has more than one font."""

import re
import unicodedata
from collections.abc import Iterator
from itertools import accumulate, takewhile

from arabic_reshaper import reshape
from bidi import get_base_level, get_display
from reportlab.lib.enums import TA_LEFT, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Paragraph

from night_patrol.documents.font_selection import convert_to_markup, measure_character

# The bidirectional classes of Hebrew and Arabic letters.
RIGHT_TO_LEFT_CLASSES = frozenset({"R", "AL"})
HEBREW_POINTS = re.compile(r"[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7]")


def has_right_to_left_letter(text: str) -> bool:
    return not RIGHT_TO_LEFT_CLASSES.isdisjoint(map(unicodedata.bidirectional, text))


def isolate_direction(text: str) -> str:
    """Keeps a right-to-left `text` from reversing the order of the numbers that follow it."""
    return f"\N{FIRST STRONG ISOLATE}{text}\N{POP DIRECTIONAL ISOLATE}"


def shape_letters(text: str) -> str:
    """Join Arabic letters, and remove the optional vowel marks of Arabic and Hebrew.

    Without the font's positioning tables, a mark would print on the wrong letter.
    """
    shaped_text: str = reshape(HEBREW_POINTS.sub("", text))
    return shaped_text


def break_lines(text: str, style: ParagraphStyle, max_width: float) -> Iterator[str]:
    """Break at spaces, and inside a word that is wider than `max_width`."""
    while text:
        widths = accumulate(measure_character(character, style) for character in text)
        end_index = len(list(takewhile(lambda width: width <= max_width, widths)))
        if end_index < len(text):
            space_index = text.rfind(" ", 0, end_index + 1)
            end_index = space_index if space_index > 0 else max(end_index, 1)
        yield text[:end_index]
        text = text[end_index:].lstrip()


class BidirectionalParagraph(Flowable):
    """Breaks lines in reading order, then puts each line in display order.

    Reordering the whole text first would print its last words on the first line.
    """

    def __init__(self, lines: list[str], style: ParagraphStyle) -> None:
        super().__init__()
        self.lines = [shape_letters(line) for line in lines]
        self.style = style

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        self._paragraph = self._build_paragraph(available_width)
        self.width, self.height = self._paragraph.wrap(available_width, available_height)
        return self.width, self.height

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        self.wrap(available_width, available_height)
        return self._paragraph.split(available_width, available_height)

    def draw(self) -> None:
        self._paragraph.drawOn(self.canv, 0, 0)

    def _build_paragraph(self, max_width: float) -> Paragraph:
        display_lines = []
        style = self.style
        for line in self.lines:
            direction = "R" if line and get_base_level(line) else "L"
            parts = list(break_lines(line, style, max_width))
            display_lines += [get_display(part, base_dir=direction) for part in parts] or [""]
            # A name stays in line with its column. Text that wraps is read from the right edge.
            if direction == "R" and len(parts) > 1 and style.alignment == TA_LEFT:
                style = style.clone("right_to_left", alignment=TA_RIGHT)
        return Paragraph("<br/>".join(map(convert_to_markup, display_lines)), style)
