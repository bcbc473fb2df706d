"""Stores a message once when its sender repeats it because the 250 reply was never sent (RFC 1047).

A fingerprint is committed with the message and deleted after the reply. A message that was acknowledged therefore
suppresses nothing, not even an identical one.
"""

import hashlib
import time
from collections.abc import Callable, Iterable
from datetime import timedelta

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from letterlock.clock import get_current_time
from letterlock.database import db, execute_in_autocommit, transaction
from letterlock.gateway.models import UnacknowledgedMail
from letterlock.server_keys import compute_keyed_hash

# A younger fingerprint can belong to a running gateway that is about to reply.
ACKNOWLEDGEMENT_TIMEOUT = timedelta(seconds=15)
POLL_INTERVAL_SECONDS = 0.02

INSERT_FINGERPRINT = (
    insert(UnacknowledgedMail)
    .values(fingerprint=bindparam("fingerprint"), stored_at=bindparam("stored_at"))
    .on_conflict_do_nothing()
    .returning(UnacknowledgedMail.stored_at)
)
DELETE_FINGERPRINT = (
    delete(UnacknowledgedMail)
    .where(UnacknowledgedMail.fingerprint == bindparam("fingerprint"))
    .returning(UnacknowledgedMail.fingerprint)
)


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
            if _has_acknowledgement_timed_out(fingerprint):
                return
        time.sleep(POLL_INTERVAL_SECONDS)


def delete_fingerprint(fingerprint: bytes) -> None:
    execute_in_autocommit(DELETE_FINGERPRINT, {"fingerprint": fingerprint})


def _insert_fingerprint(fingerprint: bytes) -> bool:
    parameters = {"fingerprint": fingerprint, "stored_at": get_current_time()}
    return db.session.connection().scalar(INSERT_FINGERPRINT, parameters) is not None


def _has_acknowledgement_timed_out(fingerprint: bytes) -> bool:
    stored_at = db.session.scalar(select(UnacknowledgedMail.stored_at).where(UnacknowledgedMail.fingerprint == fingerprint))
    return stored_at is not None and stored_at + ACKNOWLEDGEMENT_TIMEOUT <= get_current_time()
