"""The route table and the socket events, read from the features so that a new one is tested without being listed."""

from apiflask import APIFlask

from letterlock.app import FEATURES
from letterlock.feature import register_features

# Written out, so that making a route public is a visible change.
PUBLIC_ROUTES = {
    "GET /config",
    "GET /health/live",
    "GET /health/ready",
    "GET /join/<token>",
    "POST /auth/availability",
    "POST /auth/login",
    "POST /auth/prelogin",
    "POST /auth/recover",
    "POST /auth/recover/password",
    "POST /auth/signup",
    "POST /auth/totp",
    "POST /auth/totp/reset",
}


def list_routes(app):
    return {f"{method} {rule.rule}" for rule in app.url_map.iter_rules() for method in rule.methods - {"HEAD", "OPTIONS"}}


def _list_feature_routes():
    app = APIFlask(__name__, enable_openapi=False, static_folder=None)
    register_features(app, FEATURES)
    return list_routes(app)


PROTECTED_ROUTES = sorted(_list_feature_routes() - PUBLIC_ROUTES)
SOCKET_EVENT_NAMES = [event.name for feature in FEATURES for event in feature.socket_events]
