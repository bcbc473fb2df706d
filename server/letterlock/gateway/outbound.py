"""Acceptance of mail for external recipients into the relay queue."""

from datetime import timedelta
from uuid import UUID, uuid4

from pydantic import ValidationError
from sqlalchemy import func, select

from letterlock.accounts.addresses import Mailbox
from letterlock.accounts.models import Account, Plan
from letterlock.accounts.plans import get_plan
from letterlock.clock import get_current_time
from letterlock.context import get_settings
from letterlock.crypto.envelopes import open_signed_record
from letterlock.crypto.errors import DecryptionError
from letterlock.crypto.records import build_context
from letterlock.database import db, queue_task, transaction
from letterlock.errors import ServiceUnavailableError, ValidationFailedError
from letterlock.gateway.bounces import hash_recipient
from letterlock.gateway.errors import DailyLimitReachedError
from letterlock.gateway.models import OutboundMail
from letterlock.gateway.outbound_content import OutboundContent, encode_address
from letterlock.gateway.spool import delete_spool, write_spool
from letterlock.gateway.tasks import relay_mail
from letterlock.mail.schemas import SendMailRequest
from letterlock.media.references import add_media_references

UNQUEUED_SPOOL_LIFETIME = timedelta(minutes=5)


def spool_outbound_mail(account_id: UUID, mail: SendMailRequest, session_key: bytes) -> UUID:
    """Store the content of `mail` for the relay. Call it before the send's transaction, because it does network I/O.

    Unless `queue_outbound_mail` follows, the row comes due without recipients and the relay task deletes the content.
    """
    content = _open_content(mail, session_key)
    now = get_current_time()
    outbound = OutboundMail(
        id=uuid4(),
        account_id=account_id,
        from_addr=mail.from_addr,
        subject=content.subject,
        message_id=content.message_id,
        next_attempt_at=now + UNQUEUED_SPOOL_LIFETIME,
        created_at=now,
    )
    with transaction():
        db.session.add(outbound)
    write_spool(outbound.id, content)
    return outbound.id


def queue_outbound_mail(
    outbound_id: UUID, locked_account: Account, sender: Mailbox, mail: SendMailRequest, recipients: list[str]
) -> None:
    """Schedule spooled mail for the external `recipients`, in the send's transaction."""
    _enforce_daily_limit(locked_account, len(recipients))
    outbound = db.session.get_one(OutboundMail, outbound_id, with_for_update=True, populate_existing=True)
    if outbound.attempt_count > 0:
        raise ServiceUnavailableError("The spooled content expired before the send was committed.")
    outbound.is_from_alias = sender.alias_id is not None
    outbound.pending_recipients = recipients
    outbound.recipient_hashes = [hash_recipient(outbound_id, encode_address(address) or address) for address in recipients]
    outbound.recipient_count = len(recipients)
    outbound.next_attempt_at = get_current_time()
    # These references keep the attachments even if the Sent row is deleted first.
    add_media_references([attachment.storage_key for attachment in mail.attachments], [(sender.account_id, outbound_id)])
    queue_task(relay_mail, str(outbound_id))


def delete_account_spool(account_id: UUID) -> None:
    is_unfinished = OutboundMail.next_attempt_at.is_not(None)
    for outbound_id in db.session.scalars(
        select(OutboundMail.id).where(OutboundMail.account_id == account_id, is_unfinished)
    ):
        delete_spool(outbound_id)


def _open_content(mail: SendMailRequest, session_key: bytes) -> OutboundContent:
    try:
        # The signature is for internal readers. Here the bearer token authenticates the sender.
        _signature, content_json = open_signed_record(session_key, build_context("mail", mail.envelope_id), mail.enc_body)
        content = OutboundContent.model_validate_json(content_json)
    except (DecryptionError, ValidationError):
        raise ValidationFailedError("encBody must decrypt under sessionKey to valid mail content.") from None
    storage_keys = [attachment.storage_key for attachment in content.attachments]
    if len(storage_keys) != len({attachment.storage_key for attachment in mail.attachments}.intersection(storage_keys)):
        raise ValidationFailedError("Each storageKey in encBody must be distinct and listed in attachments.")
    return content


def _enforce_daily_limit(account: Account, recipient_count: int) -> None:
    settings = get_settings()
    limit = settings.paid_daily_recipient_limit if get_plan(account) is Plan.PAID else settings.trial_daily_recipient_limit
    sent_count = db.session.scalar(
        select(func.sum(OutboundMail.recipient_count)).where(
            OutboundMail.account_id == account.id, OutboundMail.created_at > get_current_time() - timedelta(days=1)
        )
    )
    if (sent_count or 0) + recipient_count > limit:
        raise DailyLimitReachedError(details={"limit": limit})
