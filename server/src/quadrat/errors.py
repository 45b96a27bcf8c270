"""The error catalogue, and the conversion of exceptions to responses."""

import logging
import traceback
from enum import StrEnum, auto
from http import HTTPStatus

import psycopg
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError, OperationalError
from starlette.exceptions import HTTPException

from quadrat.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    INVALID_CODE = auto()
    INVALID_CREDENTIALS = auto()
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    PROJECT_NOT_FOUND = auto()
    NOT_FOUND = auto()
    PROJECT_EXISTS = auto()
    ALREADY_MEMBER = auto()
    MEMBER_LIMIT_REACHED = auto()
    OWNS_PROJECTS = auto()
    ACCOUNT_KEY_EXISTS = auto()
    KEY_REVISION_CONFLICT = auto()
    KEY_VERSION_MISMATCH = auto()
    REQUEST_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    MAIL_UNAVAILABLE = auto()
    MEDIA_UNAVAILABLE = auto()
    DATABASE_UNAVAILABLE = auto()


STATUS_BY_CODE: dict[ErrorCode, HTTPStatus] = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_CODE: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_CREDENTIALS: HTTPStatus.UNAUTHORIZED,
    ErrorCode.UNAUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.FORBIDDEN: HTTPStatus.FORBIDDEN,
    ErrorCode.PROJECT_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.PROJECT_EXISTS: HTTPStatus.CONFLICT,
    ErrorCode.ALREADY_MEMBER: HTTPStatus.CONFLICT,
    ErrorCode.MEMBER_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.OWNS_PROJECTS: HTTPStatus.CONFLICT,
    ErrorCode.ACCOUNT_KEY_EXISTS: HTTPStatus.CONFLICT,
    ErrorCode.KEY_REVISION_CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.KEY_VERSION_MISMATCH: HTTPStatus.CONFLICT,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.MAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.MEDIA_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.DATABASE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}

CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


def build_error_response(code: ErrorCode, message: str) -> JSONResponse:
    body = ErrorResponse(code=code, message=message)
    return JSONResponse(body.model_dump(mode="json"), STATUS_BY_CODE[code])


def describe_database_error(error: BaseException | None) -> str:
    """Omit PostgreSQL's message, detail and context, each of which can quote a value."""
    description = type(error).__name__
    if isinstance(error, psycopg.Error) and error.sqlstate:
        return f"{description} (SQLSTATE {error.sqlstate}, constraint {error.diag.constraint_name})"
    # Without a SQLSTATE, it is a connection error from libpq.
    if isinstance(error, psycopg.OperationalError):
        return f"{description}: {error}"
    return description


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        if STATUS_BY_CODE[error.code] == HTTPStatus.SERVICE_UNAVAILABLE:
            logger.error("%s: %s", error.code, error)
        return build_error_response(error.code, str(error))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        body = ErrorResponse(code=code, message=error.detail)
        return JSONResponse(body.model_dump(mode="json"), error.status_code, error.headers)

    # Handles every database error: uvicorn would log an unhandled one with its full text.
    @app.exception_handler(DBAPIError)
    async def handle_database_error(_request: Request, error: DBAPIError) -> Response:
        description = describe_database_error(error.orig)
        if isinstance(error, OperationalError) or error.connection_invalidated:
            logger.error("PostgreSQL is unavailable: %s", description)
            return build_error_response(ErrorCode.DATABASE_UNAVAILABLE, "PostgreSQL is unavailable")

        stack = "".join(traceback.format_tb(error.__traceback__))
        logger.error("Statement failed: %s\n%s", description, stack)
        return Response(status_code=HTTPStatus.INTERNAL_SERVER_ERROR)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The input value is omitted because it can be a password or a sign-in code.
        first_error = error.errors()[0]
        field_path = ".".join(str(part) for part in first_error["loc"])
        message = f"{field_path}: {first_error['msg']}"
        return build_error_response(ErrorCode.INVALID_REQUEST, message)
