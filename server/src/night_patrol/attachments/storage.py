"""The files under MEDIA_DIRECTORY. Every function here blocks."""

import errno
import hashlib
import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

import structlog

from night_patrol.core.errors import ApiError

logger = structlog.get_logger()

# On the same file system as the stored files, so that a rename is atomic.
TEMPORARY_DIRECTORY_NAME = "tmp"
# Syncing a whole file at once would stall PostgreSQL's commits on the same disk, an SOS's too.
SYNC_INTERVAL_BYTES = 2 * 1024 * 1024


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    """A 5xx, so that the phone keeps its file and retries."""
    try:
        yield
    except OSError as error:
        logger.error("media_storage_failed", reason=error.strerror)
        status_code = 507 if error.errno in (errno.ENOSPC, errno.EDQUOT) else 503
        message = f"cannot write to MEDIA_DIRECTORY: {error.strerror}"
        raise ApiError(status_code, "media_storage_unavailable", message) from error


def build_file_key(attachment_id: UUID) -> str:
    """The same for each attempt, so a retry overwrites a file whose transaction rolled back."""
    return f"{attachment_id.hex[:2]}/{attachment_id.hex}"


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class IncomingFile:
    """A temporary file that is hashed as it is written, then renamed or discarded."""

    @translate_storage_errors()
    def __init__(self, media_directory: Path) -> None:
        self.path = media_directory / TEMPORARY_DIRECTORY_NAME / uuid4().hex
        self.size_bytes = 0
        self._synced_bytes = 0
        self._media_directory = media_directory
        self._hash = hashlib.sha256()
        self.path.parent.mkdir(parents=True, exist_ok=True)
        self._file = self.path.open("xb")

    @property
    def sha256(self) -> str:
        return self._hash.hexdigest()

    @translate_storage_errors()
    def write_chunk(self, chunk: bytes | memoryview) -> None:
        self._file.write(chunk)
        self._hash.update(chunk)
        self.size_bytes += len(chunk)
        if self.size_bytes - self._synced_bytes >= SYNC_INTERVAL_BYTES:
            self.sync_to_disk()

    @translate_storage_errors()
    def sync_to_disk(self) -> None:
        self._file.flush()
        os.fsync(self._file.fileno())
        self._synced_bytes = self.size_bytes

    @translate_storage_errors()
    def move_to_key(self, file_key: str) -> None:
        stored_path = self._media_directory / file_key
        stored_path.parent.mkdir(exist_ok=True)
        self.path.replace(stored_path)
        sync_directory(stored_path.parent)
        sync_directory(self._media_directory)

    @translate_storage_errors()
    def remove_temporary_file(self) -> None:
        self.path.unlink(missing_ok=True)
        self._file.close()


def remove_temporary_files(media_directory: Path, modified_before: datetime) -> None:
    for path in (media_directory / TEMPORARY_DIRECTORY_NAME).glob("*"):
        # An upload may finish between the listing and this line.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < modified_before.timestamp():
                path.unlink()
