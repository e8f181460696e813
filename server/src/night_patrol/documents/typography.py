"""Colors and styles, and the only way from plain text to a paragraph."""

import unicodedata

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_CENTER, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Paragraph

from night_patrol.documents.font_selection import REGULAR_FONT, STRONG_FONT, convert_to_markup
from night_patrol.documents.right_to_left import BidirectionalParagraph, has_right_to_left_letter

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


def build_paragraph(text: str, style: ParagraphStyle = BODY) -> Flowable:
    """`text` is plain text. Its line breaks are kept, and nothing in it is read as markup."""
    lines = unicodedata.normalize("NFC", text).splitlines()
    if has_right_to_left_letter(text):
        return BidirectionalParagraph(lines, style)
    return Paragraph("<br/>".join(map(convert_to_markup, lines)), style)
