"""The error hierarchy. `code` is stable: the app chooses its text by it."""

import logging
from errno import EDQUOT, ENOSPC
from typing import Any, ClassVar

import redis
import sqlalchemy.exc

from letterlock.schemas import ErrorBody

logger = logging.getLogger(__name__)

# Failures of PostgreSQL or Redis that a later retry can survive.
TRANSIENT_EXCEPTIONS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError, redis.RedisError)


class ServiceError(Exception):
    status: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"
    message: str = "The server failed to process the request."

    def __init__(self, message: str | None = None, details: dict[str, Any] | None = None) -> None:
        self.message = message or self.message
        self.details = details or {}
        super().__init__(self.message)

    def build_body(self) -> dict[str, Any]:
        return ErrorBody(code=self.code, message=self.message, details=self.details).model_dump(mode="json")


class UnauthenticatedError(ServiceError):
    status = 401
    code = "unauthenticated"
    message = "The bearer token is missing, invalid or revoked."


class ForbiddenError(ServiceError):
    status = 403
    code = "forbidden"
    message = "The account is not allowed to perform this operation."


class NotFoundError(ServiceError):
    status = 404
    code = "not_found"
    message = "The resource does not exist."


class ConflictError(ServiceError):
    status = 409
    code = "conflict"
    message = "The request conflicts with stored data."


class RevisionConflictError(ConflictError):
    code = "revision_conflict"
    message = "baseRevisionId is not the current revision."


class EntityDeletedError(ServiceError):
    status = 410
    code = "entity_deleted"
    message = "The id belongs to a deleted entity and cannot be reused."


class PayloadTooLargeError(ServiceError):
    status = 413
    code = "payload_too_large"
    message = "The request body exceeds the size limit."


class ValidationFailedError(ServiceError):
    status = 422
    code = "validation_failed"
    message = "The request does not match its schema."


class RateLimitedError(ServiceError):
    status = 429
    code = "rate_limited"
    message = "The rate limit is exceeded."


class ServiceUnavailableError(ServiceError):
    status = 503
    code = "service_unavailable"
    message = "A backing service is unavailable. Retry later."


class ServerStorageFullError(ServiceError):
    status = 507
    code = "server_storage_full"
    message = "The server has no free disk space. Retry later."


def translate_exception(exception: Exception) -> ServiceError:
    """Return the error to report for `exception`. An unexpected one is logged, and its text never reaches the client."""
    if isinstance(exception, ServiceError):
        return exception
    logger.error("operation failed", exc_info=exception)
    if isinstance(exception, TRANSIENT_EXCEPTIONS):
        return ServiceUnavailableError()
    if isinstance(exception, OSError) and exception.errno in (ENOSPC, EDQUOT):
        return ServerStorageFullError()
    return ServiceError()
