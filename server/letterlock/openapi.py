"""Completes APIFlask's OpenAPI document with authentication, errors, sync entities and Socket.IO payloads."""

import json
import re
from collections.abc import Sequence
from typing import Any

from apiflask import APIFlask
from pydantic.json_schema import JsonSchemaMode

from letterlock.feature import Feature, list_public_endpoints
from letterlock.schemas import ErrorBody, Schema

Document = dict[str, Any]

SCHEMA_PATH = "#/components/schemas/"


def init_openapi(app: APIFlask, features: Sequence[Feature]) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_OPERATION_ID=True,
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={"bearerToken": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
    )

    @app.spec_processor
    def complete_document(generated_document: Any) -> Document:
        document = _flatten_schema_names(generated_document)
        _describe_operations(document, features)
        _describe_realtime(document, features)
        return document


def _flatten_schema_names(document: Document) -> Document:
    """APIFlask names a nested model `Parent.Child`. Model names are unique here, so `Child` is enough."""
    flattened: Document = json.loads(re.sub(rf"(?<={SCHEMA_PATH})\w+\.", "", json.dumps(document)))
    schemas = flattened["components"]["schemas"]
    flattened["components"]["schemas"] = {name.rpartition(".")[2]: schema for name, schema in schemas.items()}
    return flattened


def _describe_operations(document: Document, features: Sequence[Feature]) -> None:
    public_endpoints = {endpoint.replace(".", "_") for endpoint in list_public_endpoints(features)}
    error_content = {"application/json": {"schema": _add_schema(document, ErrorBody, "serialization")}}
    for operations in document["paths"].values():
        for method, operation in operations.items():
            is_public = operation["operationId"].removeprefix(f"{method}_") in public_endpoints
            operation["security"] = [] if is_public else [{"bearerToken": []}]
            operation["responses"]["default"] = {"description": "Error", "content": error_content}


def _describe_realtime(document: Document, features: Sequence[Feature]) -> None:
    document["x-client-events"] = {
        event.name: {
            "payload": _add_schema(document, event.payload_schema, "validation"),
            "result": _add_schema(document, event.result_schema, "serialization"),
        }
        for feature in features
        for event in feature.socket_events
    }
    document["x-server-events"] = {
        event_name: _add_schema(document, schema, "serialization")
        for feature in features
        for event_name, schema in feature.server_events.items()
    }
    document["x-sync-entities"] = {
        entity.entity_type: _add_schema(document, entity.schema, "serialization")
        for feature in features
        for entity in feature.sync_entities
    }


def _add_schema(document: Document, schema: type[Schema] | None, mode: JsonSchemaMode) -> Document | None:
    """Add `schema` and its nested models to the document's components, and return a reference to it."""
    if schema is None:
        return None
    definition = schema.model_json_schema(ref_template=SCHEMA_PATH + "{model}", mode=mode)
    document["components"]["schemas"].update(definition.pop("$defs", {}))
    document["components"]["schemas"][schema.__name__] = definition
    return {"$ref": SCHEMA_PATH + schema.__name__}
