from collections import defaultdict
from ctypes import c_double

import pypdfium2
import zxingcpp

# 144 dpi, coarser than any printer.
RENDER_SCALE = 2


class PdfReader:
    def __init__(self, content):
        self.content = content
        self.pages = pypdfium2.PdfDocument(content)

    @property
    def text(self):
        """Every page's text, with each run of white space as one space."""
        texts = [page.get_textpage().get_text_range() for page in self.pages]
        return " ".join(" ".join(texts).split())

    def list_printed_lines(self):
        """Each line's characters from left to right, without spaces. `text` reorders them."""
        characters_by_line = defaultdict(list)
        for page_index, page in enumerate(self.pages):
            text_page = page.get_textpage()
            for index in range(text_page.count_chars()):
                character = chr(pypdfium2.raw.FPDFText_GetUnicode(text_page, index))
                x, y = c_double(), c_double()
                pypdfium2.raw.FPDFText_GetCharOrigin(text_page, index, x, y)
                if not character.isspace():
                    characters_by_line[page_index, -round(y.value)].append((x.value, character))
        return [
            "".join(character for _, character in sorted(characters))
            for _, characters in sorted(characters_by_line.items())
        ]

    def render_page(self, index):
        return self.pages[index].render(scale=RENDER_SCALE).to_pil()

    def decode_qr_codes(self, page_index=0):
        return [code.text for code in zxingcpp.read_barcodes(self.render_page(page_index))]

    def list_images(self):
        return [
            item.get_bitmap().to_pil().convert("RGB")
            for page in self.pages
            for item in page.get_objects()
            if isinstance(item, pypdfium2.PdfImage)
        ]
