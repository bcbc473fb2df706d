"""What a feature package contributes to the application. Each package has one `Feature` in its `feature.py`."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any, cast
from uuid import UUID

import click
from apiflask import APIBlueprint
from celery import Task
from flask import Flask, current_app

from letterlock.schemas import Schema

FEATURES_EXTENSION = "letterlock.features"


@dataclass(frozen=True)
class SocketEvent:
    """An event that the app sends. `handler` gets the validated payload, and its return value is acknowledged."""

    name: str
    payload_schema: type[Schema]
    handler: Callable[[Any], Schema | None]
    result_schema: type[Schema] | None = None


@dataclass(frozen=True)
class SyncEntity:
    """An entity type of the change log. `load(account_id, entity_ids)` omits the ids of deleted entities."""

    entity_type: str
    schema: type[Schema]
    load: Callable[[UUID, list[UUID]], Mapping[UUID, Schema]]


@dataclass(frozen=True)
class Feature:
    blueprint: APIBlueprint | None = None
    # View functions of `blueprint` that need no bearer token. Every other route requires one.
    public_endpoints: Sequence[Callable[..., Any]] = ()
    socket_events: Sequence[SocketEvent] = ()
    # Payload schemas of the events that the server emits, by event name, for the OpenAPI document.
    server_events: Mapping[str, type[Schema] | None] = field(default_factory=dict)
    sync_entities: Sequence[SyncEntity] = ()
    periodic_tasks: "Mapping[Task[Any, Any], timedelta]" = field(default_factory=dict)
    commands: Sequence[click.Command] = ()
    # Runs inside the purge's transaction, before the account row is deleted, for what ON DELETE CASCADE cannot do.
    purge_account: Callable[[UUID], None] | None = None


def register_features(app: Flask, features: Sequence[Feature]) -> None:
    app.extensions[FEATURES_EXTENSION] = features
    for feature in features:
        if feature.blueprint:
            app.register_blueprint(feature.blueprint)
        for command in feature.commands:
            app.cli.add_command(command)


def get_features() -> Sequence[Feature]:
    return cast(Sequence[Feature], current_app.extensions[FEATURES_EXTENSION])


def list_public_endpoints(features: Sequence[Feature]) -> set[str]:
    return {
        f"{feature.blueprint.name}.{view_function.__name__}"
        for feature in features
        if feature.blueprint
        for view_function in feature.public_endpoints
    }
