"""Builds each account's copy of one message."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from letterlock.accounts.addresses import Mailbox
from letterlock.clock import get_current_time
from letterlock.mail.attachments import AttachedFile, build_attachments, compute_message_size
from letterlock.mail.models import Folder, Origin, SpamReason
from letterlock.mail.schemas import MailEntity


@dataclass(frozen=True)
class MailContent:
    """What all copies of a message have in common."""

    envelope_id: UUID
    from_addr: str
    to_addrs: list[str]
    cc_addrs: list[str]
    subject: str
    sent_at: datetime
    enc_body: bytes
    files: Sequence[AttachedFile] = ()
    # The sending address of internal mail. None marks the mail as external.
    sender: Mailbox | None = None
    spam_reason: SpamReason | None = None


@dataclass(frozen=True)
class Recipient:
    mailbox: Mailbox
    enc_session_key: bytes


@dataclass(frozen=True)
class MailCopy:
    account_id: UUID
    entity: MailEntity


def build_sent_copy(content: MailContent, sender: Mailbox, mail_id: UUID, enc_session_key: bytes) -> MailCopy:
    entity = _build_entity(content, sender, mail_id, enc_session_key, Folder.SENT)
    entity.read = True
    return MailCopy(sender.account_id, entity)


def build_received_copy(content: MailContent, recipient: Recipient) -> MailCopy:
    folder = Folder.SPAM if content.spam_reason else Folder.INBOX
    entity = _build_entity(content, recipient.mailbox, uuid4(), recipient.enc_session_key, folder)
    entity.delivered_to = recipient.mailbox.address
    entity.spam_reason = content.spam_reason
    return MailCopy(recipient.mailbox.account_id, entity)


def _build_entity(
    content: MailContent, mailbox: Mailbox, mail_id: UUID, enc_session_key: bytes, folder: Folder
) -> MailEntity:
    return MailEntity(
        id=mail_id,
        folder=folder,
        alias_id=mailbox.alias_id,
        delivered_to=None,
        read=False,
        starred=False,
        spam_reason=None,
        from_addr=content.from_addr,
        to_addrs=content.to_addrs,
        cc_addrs=content.cc_addrs,
        subject=content.subject,
        sent_at=content.sent_at,
        received_at=get_current_time(),
        origin=Origin.INTERNAL_E2E if content.sender else Origin.EXTERNAL,
        envelope_id=content.envelope_id,
        enc_body=content.enc_body,
        enc_session_key=enc_session_key,
        enc_bcc=None,
        delivery_results=None,
        sender_public_key=content.sender.public_key if content.sender else None,
        sender_signing_public_key=content.sender.signing_public_key if content.sender else None,
        size_bytes=compute_message_size(content.enc_body, content.files),
        attachments=build_attachments(content.files),
    )
