"""Reads a file's type and duration from its content. Every function here blocks."""

import struct
from dataclasses import dataclass
from pathlib import Path

import av
from av.container import InputContainer
from PIL import Image, UnidentifiedImageError

from night_patrol.attachments.limits import FileRefusedError, require_duration_within_limit
from night_patrol.attachments.models import AttachmentKind

IMAGE_FORMATS = {AttachmentKind.PHOTO: ["JPEG", "PNG"], AttachmentKind.IMAGE_SIGNATURE: ["PNG"]}
# Pillow reports bad data with all of these.
IMAGE_DATA_ERRORS = (IndexError, OSError, SyntaxError, ValueError)
# What both Android and iOS play.
CODECS = {AttachmentKind.AUDIO: ["aac"], AttachmentKind.VIDEO: ["h264", "hevc"]}
# Some cameras append data that is not a box, so only these have to be complete.
ESSENTIAL_BOX_TYPES = {b"mdat", b"moof", b"moov"}
MAX_BOX_COUNT = 100_000


@dataclass(frozen=True)
class MediaProperties:
    mime: str
    duration_s: float | None = None


class UnsupportedMediaError(FileRefusedError):
    def __init__(self, message: str) -> None:
        super().__init__(422, "unsupported_media", message)


class TruncatedFileError(FileRefusedError):
    def __init__(self, reason: str) -> None:
        super().__init__(422, "truncated_file", f"file is truncated or damaged: {reason}")


def inspect_file(path: Path, kind: AttachmentKind) -> MediaProperties:
    """Raise FileRefusedError unless `path` is a complete file of `kind` within its limits."""
    if kind in IMAGE_FORMATS:
        return inspect_image(path, IMAGE_FORMATS[kind])
    properties = inspect_recording(path, kind)
    require_duration_within_limit(kind, properties.duration_s)
    return properties


def inspect_image(path: Path, formats: list[str]) -> MediaProperties:
    with path.open("rb") as file:
        try:
            image = Image.open(file, formats=formats)
            if image.format == "PNG":
                image.verify()
                return MediaProperties("image/png")
            # A JPEG has no checksum. Decoding at an eighth of its size reads it in little memory.
            image.draft("L", (1, 1))
            image.load()
            return MediaProperties("image/jpeg")
        except UnidentifiedImageError as error:
            raise UnsupportedMediaError(f"file content is not {' or '.join(formats)}") from error
        except Image.DecompressionBombError as error:
            raise UnsupportedMediaError("image has too many pixels") from error
        except IMAGE_DATA_ERRORS as error:
            raise TruncatedFileError("the image data cannot be read to its end") from error


def inspect_recording(path: Path, kind: AttachmentKind) -> MediaProperties:
    require_complete_container(path)
    try:
        # Naming the demuxer stops FFmpeg from probing, which could find a playlist and open the
        # files and URLs in it. This demuxer reads .m4a, .mov and .mp4.
        with av.open(path, "r", format="mov") as container:
            require_supported_track(container, kind)
            if not container.duration:
                raise TruncatedFileError("it has no duration")
            is_quicktime = container.metadata.get("major_brand", "").strip() == "qt"
            mime = "video/quicktime" if is_quicktime and container.streams.video else f"{kind}/mp4"
            return MediaProperties(mime, container.duration / av.time_base)
    except av.FFmpegError as error:
        raise TruncatedFileError("its index is missing or invalid") from error


def require_supported_track(container: InputContainer, kind: AttachmentKind) -> None:
    tracks = container.streams.video or container.streams.audio
    codec_context = tracks[0].codec_context if tracks else None
    codec_name = codec_context.codec.canonical_name if codec_context else "none"
    if codec_name not in CODECS[kind]:
        message = (
            f"the main track's codec is {codec_name}; {kind} needs {' or '.join(CODECS[kind])}"
        )
        raise UnsupportedMediaError(message)


def require_complete_container(path: Path) -> None:
    """Walk the top-level MP4 boxes. FFmpeg opens a file whose index survived the truncation."""
    file_size = path.stat().st_size
    with path.open("rb") as file:
        if file.read(8)[4:] != b"ftyp":
            raise UnsupportedMediaError("file content is not an MP4, M4A or QuickTime container")
        offset = 0
        for _ in range(MAX_BOX_COUNT):
            file.seek(offset)
            size, box_type, extended_size = struct.unpack(">I4sQ", file.read(16).ljust(16, b"\0"))
            # A size of 1 is followed by a 64-bit size, and 0 means "to the end of the file".
            offset += extended_size if size == 1 else size
            if offset > file_size and box_type in ESSENTIAL_BOX_TYPES:
                raise TruncatedFileError(f"it has {file_size} of at least {offset} bytes")
            if size == 0 or offset >= file_size:
                return
    raise UnsupportedMediaError(f"container has more than {MAX_BOX_COUNT} boxes")
