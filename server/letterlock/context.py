"""Access to what `create_app` received, from any code that runs in an application context."""

from typing import cast

from flask import Flask, current_app

from letterlock.config import Settings
from letterlock.services import Services

SETTINGS_EXTENSION = "letterlock.settings"
SERVICES_EXTENSION = "letterlock.services"


def init_context(app: Flask, settings: Settings, services: Services) -> None:
    app.extensions[SETTINGS_EXTENSION] = settings
    app.extensions[SERVICES_EXTENSION] = services


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions[SETTINGS_EXTENSION])


def get_services() -> Services:
    return cast(Services, current_app.extensions[SERVICES_EXTENSION])
