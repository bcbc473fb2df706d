"""The settings and fakes of development. Tests start from the same ones."""

import logging
import os
from dataclasses import replace
from pathlib import Path
from typing import Any

from flask import Flask
from flask_cors import CORS

from dev import commands
from dev.dkim_key import ensure_dkim_key
from dev.http_transport import FakeHttpTransport
from dev.receipts import FakeReceiptVerifier
from dev.resolver import create_development_resolver
from letterlock.app import create_app
from letterlock.config import Settings
from letterlock.logs import configure_logging
from letterlock.services import Services, create_services

DATA_DIRECTORY = Path(__file__).resolve().parents[2] / ".data"
LENIENT_RATE_LIMIT = "1000000/minute"

DEFAULT_SETTINGS: dict[str, Any] = {
    "secret_key": "development-secret-key-not-for-production",
    "mail_domain": "letterlock.test",
    "public_url": f"http://{os.environ.get('DEV_HOST') or '127.0.0.1'}:{os.environ.get('API_PORT') or 8000}",
    "database_url": "postgresql:///letterlock_dev",
    "redis_url": "redis://127.0.0.1:6379/0",
    "redis_namespace": "letterlock_dev",
    "storage_url": (DATA_DIRECTORY / "objects").as_uri(),
    "postmaster_username": "robin.vale",
    "privacy_policy_url": "https://example.com/privacy",
    "log_level": "WARNING",
    "smtp_relay_url": f"smtp+plain://127.0.0.1:{os.environ.get('SINK_PORT') or 2526}",
    "dkim_key_path": ensure_dkim_key(DATA_DIRECTORY / "dkim.pem"),
    **{name: LENIENT_RATE_LIMIT for name in Settings.model_fields if name.startswith("rate_limit_")},
}


def create_development_settings(**overrides: Any) -> Settings:
    """Precedence: `overrides`, then the environment, then `DEFAULT_SETTINGS`."""
    defaults = {name: value for name, value in DEFAULT_SETTINGS.items() if not os.environ.get(name.upper())}
    return Settings(**(defaults | overrides))


def create_development_services(settings: Settings) -> Services:
    """The production services, with a fake in place of each one that would leave this machine."""
    return replace(
        create_services(settings),
        receipt_verifier=FakeReceiptVerifier(),
        resolver=create_development_resolver(),
        http_transport=FakeHttpTransport(),
    )


def create_development_app() -> Flask:
    settings = create_development_settings()
    configure_logging(settings.log_level, logging.Formatter(logging.BASIC_FORMAT))
    app = create_app(settings, create_development_services(settings))
    # The browser preview is served from another port.
    CORS(app, max_age=600)
    for command in (commands.prepare_database, commands.drop_data, commands.create_revision):
        app.cli.add_command(command)
    return app
