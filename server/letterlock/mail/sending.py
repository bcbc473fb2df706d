"""Sends mail: one transaction stores the recipients' copies and the Sent row, and deletes the draft."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select

from letterlock.accounts.addresses import Mailbox, is_internal_address, resolve_addresses
from letterlock.accounts.locking import lock_accounts
from letterlock.accounts.models import Account
from letterlock.accounts.plans import has_capacity, require_capacity
from letterlock.clock import get_current_time
from letterlock.database import db, transaction
from letterlock.errors import ValidationFailedError
from letterlock.gateway.outbound import queue_outbound_mail, spool_outbound_mail
from letterlock.mail.attachments import lock_attached_files
from letterlock.mail.changes import MAIL_ENTITY_TYPE, is_selected
from letterlock.mail.copies import MailContent, Recipient, build_received_copy, build_sent_copy
from letterlock.mail.delivery import store_copies
from letterlock.mail.drafts import remove_draft
from letterlock.mail.errors import NoRecipientAcceptedError, SenderNotAllowedError
from letterlock.mail.models import MailMessage
from letterlock.mail.schemas import DeliveryResult, DeliveryStatus, SendMailRequest, SendMailResponse
from letterlock.sync.change_log import is_entity_logged, record_changes

ACCEPTED_STATUSES = (DeliveryStatus.DELIVERED, DeliveryStatus.QUEUED)


def send_mail(account_id: UUID, mail: SendMailRequest) -> SendMailResponse:
    external_addresses = [address for address in mail.recipients if not is_internal_address(address)]
    if bool(external_addresses) != bool(mail.session_key):
        raise ValidationFailedError("sessionKey must be present if, and only if, a recipient is external.")
    outbound_id = spool_outbound_mail(account_id, mail, mail.session_key) if mail.session_key else None

    with transaction():
        mailboxes = resolve_addresses([mail.from_addr, *mail.recipients])
        accounts = lock_accounts({account_id, *(mailbox.account_id for mailbox in mailboxes.values())})
        if is_entity_logged(account_id, MAIL_ENTITY_TYPE, mail.id):
            return _load_first_response(account_id, mail.id)

        sender = mailboxes.get(mail.from_addr)
        if sender is None or sender.account_id != account_id:
            raise SenderNotAllowedError
        require_capacity(accounts[account_id])

        recipients = _match_recipients(mail, mailboxes)
        results = _decide_results(mail, recipients, accounts)
        _store_mail(mail, sender, recipients, results, accounts)
        if outbound_id:
            queue_outbound_mail(outbound_id, accounts[account_id], sender, mail, external_addresses)
    return SendMailResponse(id=mail.id, results=results)


def _load_first_response(account_id: UUID, mail_id: UUID) -> SendMailResponse:
    results = db.session.scalar(select(MailMessage.delivery_results).where(is_selected(account_id, [mail_id])))
    # The results are gone if another device has deleted the Sent row since.
    return SendMailResponse(id=mail_id, results=results or [])


def _match_recipients(mail: SendMailRequest, mailboxes: Mapping[str, Mailbox]) -> dict[str, Recipient]:
    """Return, by address, the recipients that have both a mailbox and a wrapped key."""
    return {
        key.address: Recipient(mailboxes[key.address], key.enc_session_key)
        for key in mail.recipient_keys
        if key.address in mailboxes
    }


def _decide_results(
    mail: SendMailRequest, recipients: Mapping[str, Recipient], accounts: Mapping[UUID, Account]
) -> list[DeliveryResult]:
    results = [
        DeliveryResult(address=address, status=_decide_status(address, recipients.get(address), accounts))
        for address in mail.recipients
    ]
    if not any(result.status in ACCEPTED_STATUSES for result in results):
        raise NoRecipientAcceptedError(details={"results": results})
    return results


def _decide_status(address: str, recipient: Recipient | None, accounts: Mapping[UUID, Account]) -> DeliveryStatus:
    if not is_internal_address(address):
        return DeliveryStatus.QUEUED
    if recipient is None or recipient.mailbox.account_id not in accounts:
        return DeliveryStatus.UNKNOWN_ADDRESS
    if not has_capacity(accounts[recipient.mailbox.account_id]):
        return DeliveryStatus.STORAGE_FULL
    return DeliveryStatus.DELIVERED


def _store_mail(
    mail: SendMailRequest,
    sender: Mailbox,
    recipients: Mapping[str, Recipient],
    results: list[DeliveryResult],
    accounts: Mapping[UUID, Account],
) -> None:
    content = _build_content(mail, sender)
    sent_copy = build_sent_copy(content, sender, mail.id, mail.enc_session_key)
    sent_copy.entity.enc_bcc = mail.enc_bcc
    sent_copy.entity.delivery_results = [result for result in results if _is_result_stored(mail, result)]
    accepted_recipients = [recipients[result.address] for result in results if result.status is DeliveryStatus.DELIVERED]
    # Several spellings of one address, such as +tags, get one copy.
    distinct_recipients = {recipient.mailbox.address: recipient for recipient in accepted_recipients}.values()
    copies = [sent_copy, *(build_received_copy(content, recipient) for recipient in distinct_recipients)]

    draft_changes = [remove_draft(accounts[sender.account_id], mail.draft_id)] if mail.draft_id else []
    record_changes([*draft_changes, *store_copies(content, copies)])


def _build_content(mail: SendMailRequest, sender: Mailbox) -> MailContent:
    return MailContent(
        envelope_id=mail.envelope_id,
        from_addr=mail.from_addr,
        to_addrs=mail.to_addrs,
        cc_addrs=mail.cc_addrs,
        subject=mail.subject,
        sent_at=get_current_time(),
        enc_body=mail.enc_body,
        files=lock_attached_files(sender.account_id, mail.attachments),
        sender=sender,
    )


def _is_result_stored(mail: SendMailRequest, result: DeliveryResult) -> bool:
    """A Bcc address is stored in clear only when the sender has to be told that it was refused."""
    return result.address in mail.to_addrs or result.address in mail.cc_addrs or result.status not in ACCEPTED_STATUSES
