"""Streams a multipart body to disk. `request.form()` would spool a second copy elsewhere."""

import asyncio
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import Request
from python_multipart import MultipartParser
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import parse_options_header
from starlette.requests import ClientDisconnect

from night_patrol.attachments.limits import MAX_FILE_BYTES, require_size_within_limit
from night_patrol.attachments.storage import IncomingFile
from night_patrol.core.body_limit import set_body_limit
from night_patrol.core.errors import ApiError

MAX_FORM_OVERHEAD_BYTES = 64 * 1024
# A phone that loses coverage never closes its connection.
CHUNK_TIMEOUT_SECONDS = 300

# Writes are serialized, so that uploads use one core and an SOS waits behind one chunk at most.
write_limiter = CapacityLimiter(1)

UPLOAD_FORM_SCHEMA = {
    "type": "object",
    "required": ["id", "file"],
    "properties": {
        "id": {"type": "string", "format": "uuid", "description": "As the report declared it"},
        "file": {"type": "string", "format": "binary"},
    },
}


class InvalidFormError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(422, "invalid_request", f"body: {reason}")


class UploadForm:
    """The parts `id` and `file`, in either order. Other parts are ignored."""

    def __init__(self, file: IncomingFile) -> None:
        self.attachment_id: UUID | None = None
        self._file = file
        self._header = bytearray()
        self._id_text = bytearray()
        self._part_name: bytes | None = None
        self._has_file = False
        self._is_complete = False

    async def read_request(self, request: Request) -> UUID:
        """Write the `file` part to the file, and return the `id` part."""
        content_length = int(request.headers.get("content-length", 0))
        # An oversized body is refused below, once its `id` says which attachment has failed.
        set_body_limit(request, max(content_length, MAX_FILE_BYTES + MAX_FORM_OVERHEAD_BYTES))
        chunks = request.stream()
        received_bytes = 0
        try:
            parser = self._create_parser(request.headers.get("content-type"))
            while chunk := await asyncio.wait_for(anext(chunks), CHUNK_TIMEOUT_SECONDS):
                await to_thread.run_sync(parser.write, chunk, limiter=write_limiter)
                received_bytes += len(chunk)
                if self.attachment_id or received_bytes > MAX_FORM_OVERHEAD_BYTES:
                    require_size_within_limit(content_length - MAX_FORM_OVERHEAD_BYTES)
        except (ClientDisconnect, TimeoutError) as error:
            raise ApiError(408, "upload_interrupted", "body stopped before its end") from error
        except FormParserError as error:
            raise InvalidFormError("not valid multipart/form-data") from error
        if not (self._is_complete and self._has_file and self.attachment_id):
            raise InvalidFormError("needs the parts id and file, and the closing boundary")
        return self.attachment_id

    def _create_parser(self, content_type: str | None) -> MultipartParser:
        boundary = parse_options_header(content_type)[1].get(b"boundary")
        if not boundary:
            raise InvalidFormError("Content-Type must be multipart/form-data with a boundary")
        return MultipartParser(
            boundary,
            {
                "on_header_field": self._handle_header_data,
                "on_header_value": self._handle_header_data,
                "on_header_end": self._handle_header_end,
                "on_part_data": self._handle_part_data,
                "on_part_end": self._handle_part_end,
                "on_end": self._handle_end,
            },
        )

    def _handle_header_data(self, data: bytes, start: int, end: int) -> None:
        self._header += data[start:end]

    def _handle_header_end(self) -> None:
        # The header's name and value are joined, and the parameters follow the first semicolon.
        if self._header.lower().startswith(b"content-disposition"):
            self._part_name = parse_options_header(bytes(self._header))[1].get(b"name")
        self._header.clear()

    def _handle_part_data(self, data: bytes, start: int, end: int) -> None:
        if self._part_name == b"file":
            require_size_within_limit(self._file.size_bytes + end - start)
            self._file.write_chunk(memoryview(data)[start:end])
        elif self._part_name == b"id":
            self._id_text += data[start:end]
            if len(self._id_text) > MAX_FORM_OVERHEAD_BYTES:
                raise InvalidFormError("id is not a UUID")

    def _handle_part_end(self) -> None:
        if self._part_name == b"file":
            if self._has_file:
                raise InvalidFormError("has more than one file part")
            self._has_file = True
        elif self._part_name == b"id":
            try:
                self.attachment_id = UUID(self._id_text.decode())
            except ValueError as error:
                raise InvalidFormError("id is not a UUID") from error
        self._part_name = None

    def _handle_end(self) -> None:
        self._is_complete = True
