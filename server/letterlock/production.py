"""The production application factory."""

from flask import Flask

from letterlock.app import create_app
from letterlock.config import Settings
from letterlock.logs import RedactingFormatter, configure_logging
from letterlock.services import create_services


def create_production_app() -> Flask:
    settings = Settings()
    configure_logging(settings.log_level, RedactingFormatter())
    return create_app(settings, create_services(settings))
