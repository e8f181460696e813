from collections.abc import Iterable, Mapping
from http import HTTPStatus
from typing import Any

from asyncpg import PostgresError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from night_patrol.core.schemas import ApiModel

# What asyncpg raises while connecting, and what SQLAlchemy wraps a lost connection in.
DATABASE_ERRORS = (OSError, PostgresError, exc.DBAPIError, exc.TimeoutError)


class ErrorResponse(ApiModel):
    error_code: str
    message: str


class ApiError(HTTPException):
    """A refusal that is sent as `{errorCode, message}`."""

    def __init__(
        self,
        status_code: int,
        error_code: str,
        message: str,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(status_code, message, headers)
        self.error_code = error_code


class NotFoundError(ApiError):
    """The record does not exist, or is outside the caller's scope. The reply is the same."""

    def __init__(self, resource_name: str, record_id: object) -> None:
        super().__init__(404, "not_found", f"{resource_name} {record_id} was not found")


class IdConflictError(ApiError):
    def __init__(self, record_id: object) -> None:
        super().__init__(409, "id_conflict", f"id {record_id} belongs to another user's record")


def format_validation_errors(details: Iterable[Mapping[str, Any]], root_name: str) -> str:
    """Join Pydantic's `details` as `path: reason`. An error with no path gets `root_name`."""
    return "; ".join(
        f"{'.'.join(map(str, detail['loc'])) or root_name}: {detail['msg']}" for detail in details
    )


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(error_code=error.error_code, message=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        error_code = HTTPStatus(error.status_code).name.lower()
        headers = dict(error.headers or {})
        return build_error_response(ApiError(error.status_code, error_code, error.detail, headers))

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = format_validation_errors(error.errors(), "request")
        return build_error_response(ApiError(422, "invalid_request", message))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette re-raises the error after this reply, and uvicorn logs its traceback.
        return build_error_response(ApiError(500, "internal_error", "The request failed; retry it"))
