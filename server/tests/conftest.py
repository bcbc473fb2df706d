"""Fixtures for all tests. Each run has a database, a Redis namespace and an object directory of its own."""

import secrets
import threading
from dataclasses import replace

import hypothesis
import pytest
from celery import Task
from sqlalchemy import make_url, text
from werkzeug.serving import make_server

from dev.databases import create_database, delete_redis_keys, drop_database
from dev.environment import create_development_services, create_development_settings
from letterlock.app import create_app
from letterlock.context import SERVICES_EXTENSION, SETTINGS_EXTENSION, get_services, get_settings
from letterlock.database import Base, db
from letterlock.realtime import get_socket_server
from letterlock.system.migration import migrate_database
from tests.factories import AccountFactory, create_token
from tests.support.clients import ApiClient, SocketClient
from tests.support.events import PublishedEvent
from tests.support.queries import collect_statements

hypothesis.settings.register_profile(
    "seeded", derandomize=True, database=None, deadline=None, suppress_health_check=list(hypothesis.HealthCheck)
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    run_name = f"letterlock_test_{secrets.token_hex(6)}"
    database_url = make_url(create_development_settings().database_url).set(database=run_name)
    return create_development_settings(
        database_url=database_url.render_as_string(hide_password=False),
        redis_namespace=run_name,
        storage_url=tmp_path_factory.mktemp("objects").as_uri(),
        mail_domain="letterlock.test",
    )


@pytest.fixture(scope="session")
def app(settings):
    app = create_app(settings, create_development_services(settings))
    app.test_client_class = ApiClient
    create_database(settings.database_url)
    try:
        with app.app_context():
            migrate_database(db.engine)
        yield app
    finally:
        drop_database(settings.database_url)


@pytest.fixture
def app_context(app, settings):
    """An application context, with the database, Redis and the object store emptied afterwards."""
    with app.app_context():
        yield
    with app.app_context():
        db.session.execute(text("; ".join(f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables))))
        db.session.commit()
        for key in list(get_services().object_store.list_keys("")):
            get_services().object_store.delete(key)
    delete_redis_keys(settings)


@pytest.fixture
def client(app, app_context):
    return app.test_client()


@pytest.fixture
def sign_in(app, app_context):
    """`sign_in(account)` returns a client with a new session, whose bearer token is `client.token`."""

    def create_client(account):
        client = app.test_client()
        client.token = create_token(account)
        return client

    return create_client


@pytest.fixture
def account(app_context):
    return AccountFactory()


@pytest.fixture
def api(sign_in, account):
    return sign_in(account)


@pytest.fixture
def object_store(app_context):
    return get_services().object_store


@pytest.fixture
def override_settings(app, app_context, monkeypatch):
    return lambda **values: monkeypatch.setitem(app.extensions, SETTINGS_EXTENSION, get_settings().model_copy(update=values))


@pytest.fixture
def override_services(app, app_context, monkeypatch):
    return lambda **values: monkeypatch.setitem(app.extensions, SERVICES_EXTENSION, replace(get_services(), **values))


@pytest.fixture(scope="session")
def server_url(app):
    server = make_server("127.0.0.1", 0, app, threaded=True)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def connect_socket(server_url, app_context):
    """`connect_socket(account)` or `connect_socket(token=...)` returns a `SocketClient` on a real WebSocket."""
    sockets = []

    def connect(account=None, token=None):
        sockets.append(SocketClient(server_url, create_token(account) if account else token))
        return sockets[-1]

    yield connect
    for socket in sockets:
        socket.close()


@pytest.fixture
def published_events(app_context, monkeypatch):
    """The socket events that the server would have emitted, one `PublishedEvent` per receiving account."""
    events = []

    def record_events(_name, entries, to):
        events.extend(PublishedEvent.from_entry(*entry) for entry in entries)

    monkeypatch.setattr(get_socket_server(), "emit", record_events)
    return events


@pytest.fixture
def queued_tasks(app_context, monkeypatch):
    """The `(task_name, arguments)` pairs that the server would have published to Celery."""
    tasks = []
    monkeypatch.setattr(Task, "apply_async", lambda task, args=(), **_options: tasks.append((task.name, tuple(args))))
    return tasks


@pytest.fixture
def count_queries(app_context):
    """`with count_queries() as statements:` collects the SQL statements that run inside the block."""
    return collect_statements
