"""Error responses. Every one has the body `{code, message, fields?}`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from karatline.schemas import OMITTED, Schema

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 50


class ErrorResponse(Schema):
    code: str
    message: str
    fields: dict[str, str] = OMITTED


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused and changed nothing"},
    503: {"model": ErrorResponse, "description": "The database is unavailable"},
}


class ApiError(HTTPException):
    """A refusal. Raising it rolls the request's transaction back.

    `fields` maps the camelCase name of a field to the text that the app shows beside it.
    """

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        fields: Mapping[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(status_code, message, headers)
        self.code = code
        self.fields = fields

    def build_response(self) -> JSONResponse:
        body: dict[str, object] = {"code": self.code, "message": self.detail}
        if self.fields:
            body["fields"] = self.fields
        return JSONResponse(body, self.status_code, self.headers)


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, "forbidden", message)


class NotFoundError(ApiError):
    def __init__(self, resource_name: str) -> None:
        super().__init__(404, "not_found", f"{resource_name} not found")


class ConflictError(ApiError):
    def __init__(self, code: str, message: str, fields: Mapping[str, str] | None = None) -> None:
        super().__init__(409, code, message, fields)


class PayloadTooLargeError(ApiError):
    def __init__(self, message: str, fields: Mapping[str, str] | None = None) -> None:
        super().__init__(413, "payload_too_large", message, fields)


class InvalidFieldsError(ApiError):
    def __init__(self, fields: Mapping[str, str], code: str = "validation_failed") -> None:
        message = "; ".join(f"{name}: {text}" for name, text in fields.items())
        super().__init__(422, code, message, fields)


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    if not isinstance(error, ApiError):
        code = HTTPStatus(error.status_code).name.lower()
        error = ApiError(error.status_code, code, error.detail, headers=error.headers)
    return error.build_response()


def describe_validation_error(item: Mapping[str, Any]) -> str:
    """Return the text for one pydantic error. Its own counts the characters of Text as "items"."""
    context = item.get("ctx", {})
    if context.get("field_type") != "Value":
        return str(item["msg"]).removeprefix("Value error, ")
    if item["type"] == "too_long":
        return f"Use at most {context['max_length']} characters"
    min_length = context["min_length"]
    return "Required" if min_length == 1 else f"Use at least {min_length} characters"


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    fields: dict[str, str] = {}
    for item in error.errors()[:MAX_REPORTED_FIELD_COUNT]:
        source, *path = item["loc"]
        is_whole_source = not path or item["type"] == "json_invalid"
        name = source if is_whole_source else ".".join(map(str, path))
        fields.setdefault(name, describe_validation_error(item))
    return InvalidFieldsError(fields).build_response()


async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.error("Database unavailable: %s", type(error.__cause__ or error).__name__)
    return ApiError(
        503, "service_unavailable", "The database is unavailable", headers={"Retry-After": "1"}
    ).build_response()


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return ApiError(500, "internal_error", "Internal server error").build_response()


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(database_errors.OperationalError)(handle_database_outage)
    # The type of an expired idle transaction, and of a write to a read-only standby.
    app.exception_handler(database_errors.InternalError)(handle_database_outage)
    app.exception_handler(database_errors.TimeoutError)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
