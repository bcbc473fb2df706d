"""The application factory, shared by the API, the gateway, the workers and the command line."""

from apiflask import APIFlask

from letterlock.accounts.authentication import init_authentication
from letterlock.accounts.feature import feature as accounts
from letterlock.aliases.feature import feature as aliases
from letterlock.billing.feature import feature as billing
from letterlock.chat.feature import feature as chat
from letterlock.config import Settings
from letterlock.contacts.feature import feature as contacts
from letterlock.context import init_context
from letterlock.database import init_database
from letterlock.deletion.feature import feature as deletion
from letterlock.feature import register_features
from letterlock.gateway.feature import feature as gateway
from letterlock.http_api import init_http_api
from letterlock.mail.feature import feature as mail
from letterlock.media.feature import feature as media
from letterlock.openapi import init_openapi
from letterlock.proxy.feature import feature as proxy
from letterlock.rate_limits import init_rate_limits
from letterlock.records.feature import feature as records
from letterlock.security.feature import feature as security
from letterlock.services import Services
from letterlock.socket_api import init_socket_api
from letterlock.sync.feature import feature as sync
from letterlock.system.feature import feature as system
from letterlock.task_queue import init_task_queue
from letterlock.vault.feature import feature as vault

FEATURES = (
    system,
    accounts,
    security,
    sync,
    records,
    aliases,
    mail,
    gateway,
    proxy,
    contacts,
    chat,
    vault,
    billing,
    media,
    deletion,
)


def create_app(settings: Settings, services: Services) -> APIFlask:
    app = APIFlask(__name__, title="Letterlock", version="1", enable_openapi=False, static_folder=None)  # type: ignore[arg-type]
    init_context(app, settings, services)
    init_database(app, settings)
    init_http_api(app, settings)
    init_authentication(app, FEATURES)
    init_rate_limits(app, settings)
    init_socket_api(app, settings, FEATURES)
    init_task_queue(app, settings, FEATURES)
    init_openapi(app, FEATURES)
    register_features(app, FEATURES)
    return app
