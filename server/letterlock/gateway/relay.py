"""One delivery attempt of queued outbound mail."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from letterlock.accounts.addresses import build_address
from letterlock.clock import get_current_time
from letterlock.context import get_services, get_settings
from letterlock.crypto.errors import DecryptionError
from letterlock.crypto.files import decrypt_file
from letterlock.database import db, transaction
from letterlock.gateway.bounces import build_return_path
from letterlock.gateway.mime.builder import build_message
from letterlock.gateway.models import OutboundMail
from letterlock.gateway.notices import RELAY_FAILURE_NOTICE, store_notice
from letterlock.gateway.outbound_content import OutboundAttachment, OutboundMailbox, encode_address
from letterlock.gateway.relay_client import DeliveryFailure, submit_message
from letterlock.gateway.signing import sign_message
from letterlock.gateway.spool import delete_spool, read_spool
from letterlock.media.models import MediaPurpose
from letterlock.media.references import release_media
from letterlock.media.storage import build_object_key
from letterlock.storage.object_store import ObjectNotFoundError

logger = logging.getLogger(__name__)

RETRY_PERIOD = timedelta(days=3)
MAX_BACKOFF_EXPONENT = 8
UNSUPPORTED_ADDRESS = DeliveryFailure("The address has characters that other mail servers do not accept.", is_permanent=True)
UNREADABLE_CONTENT = DeliveryFailure("The message or one of its attachments could not be read.", is_permanent=True)
INTERNAL_FAULT = DeliveryFailure("Our mail server could not send the message.", is_permanent=False)


def attempt_delivery(outbound_id: UUID) -> None:
    """Relay the mail if it is due. A crash leaves it due again after the lease, so delivery is at least once."""
    outbound = _acquire_lease(outbound_id)
    if outbound is None:
        return
    if outbound.pending_recipients:
        _record_attempt(outbound, _collect_failures(outbound))
    if not outbound.pending_recipients:
        _release_content(outbound)


def _acquire_lease(outbound_id: UUID) -> OutboundMail | None:
    now = get_current_time()
    lease_end = now + timedelta(seconds=get_settings().relay_lease_seconds)
    with transaction():
        return db.session.scalar(
            update(OutboundMail)
            .where(OutboundMail.id == outbound_id, OutboundMail.next_attempt_at <= now)
            .values(next_attempt_at=lease_end, attempt_count=OutboundMail.attempt_count + 1)
            .returning(OutboundMail)
        )


def _collect_failures(outbound: OutboundMail) -> dict[str, DeliveryFailure]:
    try:
        return _submit_to_relay(outbound)
    except (ObjectNotFoundError, DecryptionError):
        logger.exception("outbound content is unreadable")
        return dict.fromkeys(outbound.pending_recipients, UNREADABLE_CONTENT)
    except Exception:
        # If the exception escaped, the attempt would repeat after every lease, past RETRY_PERIOD and without a notice.
        logger.exception("delivery attempt failed")
        return dict.fromkeys(outbound.pending_recipients, INTERNAL_FAULT)


def _submit_to_relay(outbound: OutboundMail) -> dict[str, DeliveryFailure]:
    message = _build_signed_message(outbound)
    failures = {address: UNSUPPORTED_ADDRESS for address in outbound.pending_recipients if not encode_address(address)}
    if recipients := list(filter(None, map(encode_address, outbound.pending_recipients))):
        settings = get_settings()
        return_path = build_return_path(outbound.id)
        failures |= submit_message(settings.smtp_relay_url, settings.mail_domain, return_path, recipients, message)
    return failures


def _build_signed_message(outbound: OutboundMail) -> bytes:
    settings = get_settings()
    content = read_spool(outbound.id)
    display_name = content.author.name if content.author and not outbound.is_from_alias else None
    author = OutboundMailbox(name=display_name, address=outbound.from_addr)
    message = build_message(content, author, build_address(str(outbound.id)), outbound.created_at, _read_attachment)
    return sign_message(message, settings.mail_domain, settings.dkim_selector, settings.dkim_key_path.read_bytes())


def _read_attachment(attachment: OutboundAttachment) -> bytes:
    with get_services().object_store.open(build_object_key(attachment.storage_key)) as stream:
        return decrypt_file(attachment.file_key, stream.read())


def _record_attempt(outbound: OutboundMail, failures: dict[str, DeliveryFailure]) -> None:
    now = get_current_time()
    is_last_attempt = now >= outbound.created_at + RETRY_PERIOD
    final_reasons = {
        address: failure.reason for address, failure in failures.items() if failure.is_permanent or is_last_attempt
    }
    backoff_factor = 2 ** min(outbound.attempt_count - 1, MAX_BACKOFF_EXPONENT)
    with transaction():
        if final_reasons:
            store_notice(outbound, RELAY_FAILURE_NOTICE, final_reasons)
        outbound.pending_recipients = [address for address in failures if address not in final_reasons]
        outbound.next_attempt_at = now + timedelta(seconds=get_settings().relay_first_retry_seconds * backoff_factor)


def _release_content(outbound: OutboundMail) -> None:
    delete_spool(outbound.id)
    with transaction():
        release_media(MediaPurpose.MAIL, [outbound.id], outbound.account_id)
        outbound.next_attempt_at = None
