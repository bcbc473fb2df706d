"""The aiosmtpd hooks of the gateway. Blocking work runs on threads, so one message never stalls other connections."""

import asyncio
import logging
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from typing import TypeVar
from weakref import WeakKeyDictionary

from aiosmtpd.smtp import Envelope, Session
from flask import Flask
from sqlalchemy.exc import SQLAlchemyError

from letterlock.gateway import replies
from letterlock.gateway.authentication.sender import SmtpSender
from letterlock.gateway.connection import MAX_CONNECTION_COUNT, SmtpConnection
from letterlock.gateway.deduplication import delete_queued_fingerprints, queue_fingerprint_deletion
from letterlock.gateway.inbound import Destination, RecipientRefusedError, receive_message, resolve_recipient
from letterlock.gateway.mime.headers import replace_control_characters
from letterlock.mail.schemas import MAX_RECIPIENT_COUNT

logger = logging.getLogger(__name__)
# aiosmtpd logs IP addresses and whole commands.
logging.getLogger("mail.log").disabled = True

NULL_SENDER = "<>"
# The messages that are acknowledged within this time share one DELETE and its commit.
FINGERPRINT_DELETION_DELAY_SECONDS = 0.25
Result = TypeVar("Result")


class GatewayHandler:
    def __init__(self, app: Flask) -> None:
        self._app = app
        # One thread per connection, created on demand: a sender with slow DNS then delays only its own mail.
        self._executor = ThreadPoolExecutor(MAX_CONNECTION_COUNT)
        # By mailbox address, so that several spellings of one address get one copy.
        self._destinations: WeakKeyDictionary[Envelope, dict[str, Destination]] = WeakKeyDictionary()

    async def handle_EHLO(  # noqa: N802
        self, server: SmtpConnection, session: Session, envelope: Envelope, hostname: str, responses: list[str]
    ) -> list[str]:
        session.host_name = hostname
        return [response for response in responses if not response.startswith("250-AUTH")]

    async def handle_RCPT(  # noqa: N802
        self, server: SmtpConnection, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if len(envelope.rcpt_tos) >= MAX_RECIPIENT_COUNT:
            return replies.TOO_MANY_RECIPIENTS
        try:
            destination = await self._run_in_app_context(lambda: resolve_recipient(_clean_argument(address)))
        except RecipientRefusedError as refusal:
            return str(refusal)
        envelope.rcpt_tos.append(address)
        self._destinations.setdefault(envelope, {})[destination.address] = destination
        return replies.ACCEPTED

    async def handle_DATA(self, server: SmtpConnection, session: Session, envelope: Envelope) -> str:  # noqa: N802
        mail_from = "" if envelope.mail_from == NULL_SENDER else _clean_argument(envelope.mail_from)
        sender = SmtpSender(server.client_ip, _clean_argument(session.host_name), mail_from)
        destinations = list(self._destinations[envelope].values())
        raw_message = envelope.original_content or b""
        try:
            fingerprint = await self._run_in_app_context(lambda: receive_message(sender, destinations, raw_message))
        except RecipientRefusedError as refusal:
            return str(refusal)
        if fingerprint:
            server.on_data_reply_received = partial(self._record_acknowledgement, fingerprint)
        logger.info("message accepted", extra={"size_bytes": len(raw_message), "recipient_count": len(destinations)})
        return replies.ACCEPTED

    async def handle_exception(self, error: Exception) -> str:
        logger.error("SMTP command failed", exc_info=error)
        return replies.INTERNAL_FAULT

    def _record_acknowledgement(self, fingerprint: bytes) -> None:
        if queue_fingerprint_deletion(fingerprint) == 1:
            self._executor.submit(self._delete_fingerprints_after_delay)

    def _delete_fingerprints_after_delay(self) -> None:
        # Unlike a timer of the event loop, a sleeping thread finishes its work when the process exits.
        time.sleep(FINGERPRINT_DELETION_DELAY_SECONDS)
        try:
            with self._app.app_context():
                delete_queued_fingerprints()
        except SQLAlchemyError:
            logger.exception("fingerprints of acknowledged messages were not deleted")

    async def _run_in_app_context(self, function: Callable[[], Result]) -> Result:
        def call_function() -> Result:
            with self._app.app_context():
                return function()

        return await asyncio.get_running_loop().run_in_executor(self._executor, call_function)


def _clean_argument(argument: str | None) -> str:
    """Replace control characters, and the surrogates into which aiosmtpd turns invalid UTF-8."""
    return replace_control_characters((argument or "").encode(errors="replace").decode())
