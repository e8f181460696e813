"""Applied twice: to what a report declares, and to the content that is uploaded."""

from collections.abc import Sequence

from night_patrol.attachments.models import AttachmentKind
from night_patrol.attachments.schemas import AttachmentDeclaration
from night_patrol.core.errors import ApiError

MAX_ATTACHMENT_COUNT = 5
MAX_FILE_BYTES = 100 * 1024 * 1024
MAX_DURATION_SECONDS = {AttachmentKind.AUDIO: 180, AttachmentKind.VIDEO: 60}
# A recorder that is stopped at the limit writes a few more frames.
DURATION_TOLERANCE_SECONDS = 1


class FileRefusedError(ApiError):
    """The file itself is at fault, so sending it again cannot succeed."""


def require_size_within_limit(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_BYTES:
        raise FileRefusedError(413, "file_too_large", f"file exceeds {MAX_FILE_BYTES} bytes")


def require_duration_within_limit(kind: AttachmentKind, duration_s: float | None) -> None:
    max_seconds = MAX_DURATION_SECONDS.get(kind)
    if max_seconds and duration_s and duration_s > max_seconds + DURATION_TOLERANCE_SECONDS:
        message = f"{kind} duration is {duration_s:.1f} s; the maximum is {max_seconds} s"
        raise FileRefusedError(422, f"{kind}_too_long", message)


def require_valid_declarations(declarations: Sequence[AttachmentDeclaration]) -> None:
    signature_count = sum(item.kind == AttachmentKind.IMAGE_SIGNATURE for item in declarations)
    file_count = len(declarations) - signature_count
    if file_count > MAX_ATTACHMENT_COUNT:
        message = f"attachments has {file_count} files; the maximum is {MAX_ATTACHMENT_COUNT}"
        raise ApiError(422, "too_many_attachments", message)
    if signature_count > 1:
        message = f"attachments has {signature_count} signatures; the maximum is 1"
        raise ApiError(422, "invalid_request", message)
    if len({item.id for item in declarations}) < len(declarations):
        raise ApiError(422, "invalid_request", "attachments has the same id twice")
    for item in declarations:
        require_duration_within_limit(item.kind, item.duration_s)
        require_size_within_limit(item.size_bytes)
