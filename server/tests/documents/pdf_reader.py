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
