"""Errors that the API returns as `{code, message, params}`. The app translates them by `code`."""

from collections.abc import Mapping
from typing import ClassVar


class ApiError(Exception):
    """Base class of client-visible errors.

    `params` uses camelCase keys. `field` is the camelCase request path that caused the error, such as `lines.0.qty`.
    """

    status_code: ClassVar[int]

    def __init__(
        self, code: str, message: str, params: Mapping[str, object] | None = None, *, field: str | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.params = dict(params or {})
        self.field = field


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class RuleError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class MailDeliveryError(ApiError):
    status_code = 502


class UnavailableError(ApiError):
    status_code = 503
