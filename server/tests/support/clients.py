import contextvars
import io
import queue
import threading
from uuid import uuid4

import socketio
from flask import has_app_context
from flask.testing import FlaskClient

from letterlock.database import db

TIMEOUT_SECONDS = 30


def expire_loaded_rows():
    """Make the rows that a test holds reload on their next access, so that they show what the server wrote."""
    if has_app_context():
        db.session.expire_all()


class ApiClient(FlaskClient):
    token = None

    def open(self, *args, **kwargs):
        if self.token:
            self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.token}"
        # An empty context gives the request its own database session, as in production, instead of the test's.
        response = contextvars.Context().run(super().open, *args, **kwargs)
        expire_loaded_rows()
        return response

    def post_media(self, content=b"ciphertext", purpose="mail", storage_key=None):
        form = {"storageKey": storage_key or str(uuid4()), "purpose": purpose, "file": (io.BytesIO(content), "file")}
        return self.post("/media", data=form)

    def upload_media(self, content=b"ciphertext", purpose="mail"):
        """Upload `content` and return its storage key."""
        response = self.post_media(content, purpose)
        assert response.status_code == 200, response.json
        return response.json["storageKey"]

    def fetch_entities(self, entity_type):
        """Return the entities of `entity_type` by id, from the first sync page. A deleted one is None."""
        changes = self.get("/sync").json["changes"]
        return {change["entityId"]: change["entity"] for change in changes if change["entityType"] == entity_type}


class HandshakeRefusedError(Exception):
    """The message is the `code` of the server's error body."""


class SocketClient:
    def __init__(self, server_url, token):
        self._events = queue.Queue()
        self._disconnected = threading.Event()
        self._client = socketio.Client(reconnection=False, handle_sigint=False)
        self._client.on("*", lambda name, payload=None: self._events.put((name, payload)))
        self._client.on("disconnect", lambda _reason: self._disconnected.set())
        self._connect(server_url, token)

    def call(self, event_name, payload=None):
        """Emit an event and return its acknowledgement."""
        acknowledgement = self._client.call(event_name, payload, timeout=TIMEOUT_SECONDS)
        expire_loaded_rows()
        return acknowledgement

    def emit(self, event_name, payload):
        self._client.emit(event_name, payload)

    def wait_for_event(self, event_name):
        """Return the payload of the next event named `event_name`, and discard the events before it."""
        while True:
            name, payload = self._events.get(timeout=TIMEOUT_SECONDS)
            if name == event_name:
                return payload

    def wait_for_disconnect(self):
        return self._disconnected.wait(TIMEOUT_SECONDS)

    def close(self):
        # websocket-client waits up to 3 s for a close frame that its reader thread can already have consumed.
        threading.Thread(target=self._client.disconnect, daemon=True).start()

    def _connect(self, server_url, token):
        handshake_errors = queue.Queue()
        self._client.on("connect", lambda: handshake_errors.put(None))
        self._client.on("connect_error", handshake_errors.put)
        self._client.connect(server_url, auth={"token": token}, transports=["websocket"], wait=False)
        if error := handshake_errors.get(timeout=TIMEOUT_SECONDS):
            self.close()
            raise HandshakeRefusedError(error["data"]["code"])
