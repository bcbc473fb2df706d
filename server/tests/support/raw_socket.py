"""A minimal blocking Socket.IO client. It starts no thread and reads only when asked, which load tests need."""

import json
import time

import websocket

# Engine.IO and Socket.IO packet prefixes.
PING, PONG, CONNECT, EVENT, ACKNOWLEDGEMENT = "2", "3", "40", "42", "43"
ACKNOWLEDGEMENT_ID = "1"
TIMEOUT_SECONDS = 60


def build_socket_url(api_url):
    return api_url.replace("http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"


class RawSocket:
    def __init__(self, api_url, token, socket_options=()):
        self._connection = websocket.create_connection(
            build_socket_url(api_url), TIMEOUT_SECONDS, sockopt=socket_options, skip_utf8_validation=True
        )
        self._receive_packet()
        self._connection.send(CONNECT + json.dumps({"token": token}))
        if not (reply := self._receive_packet(skipped_prefix=EVENT)).startswith(CONNECT):
            raise ConnectionRefusedError(reply)

    def emit(self, event_name, payload):
        """Request an acknowledgement, which must be received before the next `emit`."""
        self._connection.send(EVENT + ACKNOWLEDGEMENT_ID + json.dumps([event_name, payload]))

    def send_fragments(self, blocks):
        """Send `blocks` as the start of one text message."""
        for index, block in enumerate(blocks):
            opcode = websocket.ABNF.OPCODE_CONT if index else websocket.ABNF.OPCODE_TEXT
            self._connection.send_frame(websocket.ABNF.create_frame(block, opcode, fin=False))

    def receive_acknowledgement(self):
        packet = self._receive_packet(skipped_prefix=EVENT)
        return json.loads(packet.removeprefix(ACKNOWLEDGEMENT + ACKNOWLEDGEMENT_ID))[0]

    def receive_entity(self, entity_type):
        """Return the entity of the next change event of `entity_type`."""
        while True:
            _event_name, change = json.loads(self._receive_packet().removeprefix(EVENT))
            if change["entityType"] == entity_type:
                return change["entity"]

    def answer_ping(self):
        assert self._connection.recv() == PING
        self._connection.send(PONG)

    def close(self):
        self._connection.shutdown()

    def fileno(self):
        return self._connection.fileno()

    def _receive_packet(self, skipped_prefix=()):
        # Pings reset the socket's own timeout.
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while packet := self._connection.recv():
            if packet == PING:
                self._connection.send(PONG)
            elif not packet.startswith(skipped_prefix):
                return packet
            if time.monotonic() > deadline:
                raise TimeoutError(f"the expected packet did not arrive within {TIMEOUT_SECONDS} s")
        raise ConnectionResetError("the server closed the WebSocket")
