"""HTTP behaviour common to all routes: JSON, body limits, error responses, headers and the access log."""

import logging
import time
import uuid
from typing import Any

import orjson
from apiflask import APIFlask, HTTPError
from flask import Response, g, make_response, request
from flask.json.provider import JSONProvider
from werkzeug.middleware.proxy_fix import ProxyFix

from letterlock.config import Settings
from letterlock.errors import (
    NotFoundError,
    PayloadTooLargeError,
    RateLimitedError,
    ValidationFailedError,
    translate_exception,
)
from letterlock.schemas import ErrorBody
from letterlock.units import MIB

logger = logging.getLogger(__name__)

MAX_REQUEST_BYTES = 8 * MIB
# Parsed, `MAX_REQUEST_BYTES` of empty arrays would take hundreds of megabytes.
MAX_JSON_VALUE_COUNT = 100_000
ERROR_CODES_BY_STATUS = {
    error.status: error.code for error in (NotFoundError, PayloadTooLargeError, ValidationFailedError, RateLimitedError)
}


class OrjsonProvider(JSONProvider):
    """Unlike the standard parser, orjson rejects lone surrogates and excessive nesting as malformed input."""

    def dumps(self, obj: Any, **kwargs: Any) -> str:
        return orjson.dumps(obj).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        document = s.encode() if isinstance(s, str) else s
        # Every value but the outermost follows one of these characters.
        if len(document) > MAX_JSON_VALUE_COUNT and sum(map(document.count, b",[{")) > MAX_JSON_VALUE_COUNT:
            raise ValueError(f"JSON document has more than {MAX_JSON_VALUE_COUNT} values")
        return orjson.loads(document)


def init_http_api(app: APIFlask, settings: Settings) -> None:
    app.json = OrjsonProvider(app)
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    app.before_request(_start_request)
    app.after_request(_add_response_headers)
    app.after_request(_log_request)
    app.error_processor(_handle_http_error)
    app.register_error_handler(Exception, _handle_exception)


def _start_request() -> None:
    g.request_id = uuid.uuid4().hex
    g.request_start_time = time.perf_counter()


def _add_response_headers(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Cache-Control"] = "no-store"
    return response


def _log_request(response: Response) -> Response:
    # The route pattern stands in for the URL, whose path and query can hold ids, tokens and image addresses.
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_start_time) * 1000, 1),
    }
    logger.info("request completed", extra=fields)
    return response


def _handle_http_error(error: HTTPError) -> Response:
    code = ERROR_CODES_BY_STATUS.get(error.status_code, "bad_request")
    body = ErrorBody(code=code, message=str(error.message), details=error.detail)
    return make_response(body.model_dump(mode="json"), error.status_code, error.headers)


def _handle_exception(exception: Exception) -> Response:
    error = translate_exception(exception)
    return make_response(error.build_body(), error.status)
