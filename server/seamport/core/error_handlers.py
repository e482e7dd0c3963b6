"""Converts exceptions to the API's single error shape."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import DataError, OperationalError
from starlette.exceptions import HTTPException

from seamport.core.errors import ApiError, RuleError, UnavailableError
from seamport.core.schemas import Schema, encode_params

logger = logging.getLogger(__name__)


class ErrorDetail(Schema):
    code: str
    message: str
    params: dict[str, Any]


class ErrorResponse(ErrorDetail):
    fields: dict[str, ErrorDetail]


def build_error_detail(code: str, message: str, params: Mapping[str, object]) -> ErrorDetail:
    return ErrorDetail(code=code, message=message, params=encode_params(params))


def build_error_response(
    status_code: int, detail: ErrorDetail, fields: dict[str, ErrorDetail] | None = None
) -> JSONResponse:
    body = ErrorResponse(**detail.model_dump(), fields=fields or {})
    return JSONResponse(body.model_dump(mode="json"), status_code=status_code)


def convert_api_error(error: ApiError) -> JSONResponse:
    detail = build_error_detail(error.code, error.message, error.params)
    return build_error_response(error.status_code, detail, {error.field: detail} if error.field else None)


def convert_validation_error(error: RequestValidationError) -> JSONResponse:
    fields = {}
    for issue in error.errors():
        source, *path = issue["loc"]
        params = {to_camel(name): value for name, value in issue.get("ctx", {}).items()}
        fields[".".join(map(str, path)) or source] = build_error_detail(issue["type"], issue["msg"], params)
    first_path, first_detail = next(iter(fields.items()))
    detail = build_error_detail("validation_failed", f"{first_path}: {first_detail.message}", {})
    return build_error_response(422, detail, fields)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return convert_api_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return convert_validation_error(error)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps an exception that is raised while it reads the request body.
        if isinstance(error.__cause__, ApiError):
            return convert_api_error(error.__cause__)
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, build_error_detail(code, error.detail, {}))

    @app.exception_handler(DataError)
    async def handle_data_error(_: Request, error: DataError) -> JSONResponse:
        logger.warning("PostgreSQL rejected a value: %s", error.orig)
        return convert_api_error(RuleError("value_out_of_range", "A value is outside the range that can be stored"))

    @app.exception_handler(OperationalError)
    async def handle_operational_error(_: Request, error: OperationalError) -> JSONResponse:
        logger.error("PostgreSQL operation failed: %s", error.orig)
        return convert_api_error(UnavailableError("database_unavailable", "The database is unavailable"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return build_error_response(500, build_error_detail("internal_error", "Internal server error", {}))
