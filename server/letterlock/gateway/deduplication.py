"""Stores a message once when its sender repeats it because it did not receive the 250 reply (RFC 1047).

A fingerprint is committed with the message, and deleted once the sender's next command shows that the reply arrived.
An acknowledged message therefore suppresses nothing, not even an identical one.
"""

import hashlib
import threading
import time
from collections.abc import Callable, Iterable
from datetime import timedelta

from sqlalchemy import delete, text, update

from letterlock.clock import get_current_time
from letterlock.database import db, execute_in_autocommit, match_any_parameter, transaction
from letterlock.gateway.mime.parser import ParsedMessage
from letterlock.gateway.models import UnacknowledgedMail
from letterlock.server_keys import compute_keyed_hash

# A younger fingerprint can belong to a connection whose sender is about to receive the reply.
ACKNOWLEDGEMENT_TIMEOUT = timedelta(seconds=15)
POLL_INTERVAL_SECONDS = 0.02

INSERT_FINGERPRINT = text(
    "INSERT INTO unacknowledged_mail (fingerprint, stored_at) VALUES (:fingerprint, :stored_at) ON CONFLICT DO NOTHING"
)
DELETE_FINGERPRINTS = (
    delete(UnacknowledgedMail)
    .where(match_any_parameter(UnacknowledgedMail.fingerprint, "fingerprints"))
    .returning(UnacknowledgedMail.fingerprint)
)

_deletion_queue: list[bytes] = []
_deletion_queue_lock = threading.Lock()


def has_unique_content(message: ParsedMessage) -> bool:
    """Tell whether a message with the same bytes is the same message. Two identical alerts from a script are not."""
    # A mail server that queues a message adds a Received field with its queue id and the time.
    return bool(message.message_id) or any(name.lower() == "received" for name, _value in message.headers)


def compute_fingerprint(mail_from: str, recipient_addresses: Iterable[str], raw_message: bytes) -> bytes:
    fields = [mail_from, *sorted(recipient_addresses), hashlib.sha256(raw_message).hexdigest()]
    return compute_keyed_hash("unacknowledged-mail", "\n".join(fields))


def commit_once(fingerprint: bytes | None, store_message: Callable[[], None]) -> None:
    """Call `store_message` in a transaction, unless an unacknowledged attempt has committed the same `fingerprint`."""
    while True:
        with transaction():
            if fingerprint is None or _insert_fingerprint(fingerprint):
                store_message()
                return
            if _claim_timed_out_fingerprint(fingerprint):
                return
        if fingerprint not in delete_queued_fingerprints():
            time.sleep(POLL_INTERVAL_SECONDS)


def queue_fingerprint_deletion(fingerprint: bytes) -> int:
    """Return the length of the queue, which `delete_queued_fingerprints` empties with one statement."""
    with _deletion_queue_lock:
        _deletion_queue.append(fingerprint)
        return len(_deletion_queue)


def delete_queued_fingerprints() -> list[bytes]:
    with _deletion_queue_lock:
        fingerprints = _deletion_queue.copy()
        _deletion_queue.clear()
    if fingerprints:
        execute_in_autocommit(DELETE_FINGERPRINTS, {"fingerprints": fingerprints})
    return fingerprints


def _insert_fingerprint(fingerprint: bytes) -> bool:
    parameters = {"fingerprint": fingerprint, "stored_at": get_current_time()}
    return db.session.connection().execute(INSERT_FINGERPRINT, parameters).rowcount == 1


def _claim_timed_out_fingerprint(fingerprint: bytes) -> bool:
    """Restart the timeout, so that one stored copy suppresses only one of several concurrent messages."""
    now = get_current_time()
    claim_fingerprint = (
        update(UnacknowledgedMail)
        .where(UnacknowledgedMail.fingerprint == fingerprint, UnacknowledgedMail.stored_at <= now - ACKNOWLEDGEMENT_TIMEOUT)
        .values(stored_at=now)
    )
    return db.session.connection().execute(claim_fingerprint).rowcount == 1
