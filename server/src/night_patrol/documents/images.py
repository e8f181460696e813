from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps
from reportlab import platypus

from night_patrol.attachments.inspection import IMAGE_DATA_ERRORS
from night_patrol.documents import typography

# About 350 dpi at the size that a photo is printed.
MAX_SIDE_PIXELS = 1200
JPEG_QUALITY = 85


def load_printable_image(path: Path) -> Image.Image:
    """Upright, downscaled, on white, and without the metadata that may hold a position."""
    with Image.open(path) as source:
        source.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
        image = ImageOps.exif_transpose(source).convert("RGBA")
    flattened_image = Image.new("RGB", image.size, "white")
    flattened_image.paste(image, mask=image)
    return flattened_image


def build_image(path: Path, max_width: float, max_height: float) -> platypus.Flowable:
    try:
        image = load_printable_image(path)
    except IMAGE_DATA_ERRORS:
        return typography.build_paragraph("This file could not be read.", typography.DANGER_CELL)
    jpeg = BytesIO()
    image.save(jpeg, "JPEG", quality=JPEG_QUALITY)
    scale = min(max_width / image.width, max_height / image.height)
    return platypus.Image(jpeg, image.width * scale, image.height * scale, hAlign="LEFT")
