from dev.environment import create_development_services
from letterlock.app import create_app
from letterlock.config import Settings
from letterlock.logs import RedactingFormatter, configure_logging


def create_isolated_app():
    settings = Settings()
    configure_logging(settings.log_level, RedactingFormatter())
    return create_app(settings, create_development_services(settings))
