"""Stores the copies of one message. Internal sends and the gateway both end here."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from letterlock.accounts.addresses import Mailbox
from letterlock.accounts.changes import build_account_change
from letterlock.accounts.locking import charge_accounts
from letterlock.aliases.changes import build_alias_change
from letterlock.aliases.models import Alias
from letterlock.clock import get_current_time
from letterlock.contacts.blocking import get_blocking_account_ids
from letterlock.database import db
from letterlock.mail.attachments import AttachedFile, build_attachments, compute_message_size
from letterlock.mail.changes import MAIL_ENTITY_TYPE
from letterlock.mail.models import Folder, MailMessage, Origin, SpamReason
from letterlock.mail.retention import compute_purge_time
from letterlock.mail.schemas import MailEntity
from letterlock.media.references import add_media_references
from letterlock.sync.change_log import Change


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


def build_sent_copy(content: MailContent, sender: Mailbox, mail_id: UUID, enc_session_key: bytes) -> MailMessage:
    message = _build_copy(content, sender, mail_id, enc_session_key)
    message.folder = Folder.SENT
    message.read = True
    return message


def build_received_copies(content: MailContent, recipients: Sequence[Recipient]) -> list[MailMessage]:
    account_ids = {recipient.mailbox.account_id for recipient in recipients}
    # `from_addr` can carry a +tag, which must not let an internal sender evade a block.
    sender_address = content.sender.address if content.sender else content.from_addr
    blocking_account_ids = get_blocking_account_ids(account_ids, sender_address)
    messages = []
    for recipient in recipients:
        message = _build_copy(content, recipient.mailbox, uuid4(), recipient.enc_session_key)
        message.delivered_to = recipient.mailbox.address
        message.spam_reason = (
            SpamReason.BLOCKED_SENDER if message.account_id in blocking_account_ids else content.spam_reason
        )
        message.folder = Folder.SPAM if message.spam_reason else Folder.INBOX
        message.purge_at = compute_purge_time(message.folder)
        messages.append(message)
    return messages


def store_copies(content: MailContent, copies: Sequence[MailMessage]) -> list[Change]:
    """Lock and charge the accounts that still exist, add their `copies`, and return the changes for the caller to record."""
    size_bytes_by_account: Counter[UUID] = Counter()
    for copy in copies:
        size_bytes_by_account[copy.account_id] += copy.size_bytes
    accounts = charge_accounts(size_bytes_by_account)
    messages = [copy for copy in copies if copy.account_id in accounts]
    db.session.add_all(messages)
    add_media_references(
        [file.storage_key for file in content.files], [(message.account_id, message.id) for message in messages]
    )
    return [
        *(
            Change(message.account_id, MAIL_ENTITY_TYPE, message.id, MailEntity.model_validate(message))
            for message in messages
        ),
        *_count_alias_deliveries(messages),
        *map(build_account_change, accounts.values()),
    ]


def _build_copy(content: MailContent, mailbox: Mailbox, mail_id: UUID, enc_session_key: bytes) -> MailMessage:
    return MailMessage(
        id=mail_id,
        account_id=mailbox.account_id,
        alias_id=mailbox.alias_id,
        read=False,
        starred=False,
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
        sender_public_key=content.sender.public_key if content.sender else None,
        sender_signing_public_key=content.sender.signing_public_key if content.sender else None,
        size_bytes=compute_message_size(content.enc_body, content.files),
        attachments=build_attachments(content.files),
    )


def _count_alias_deliveries(messages: Sequence[MailMessage]) -> list[Change]:
    delivery_counts = Counter(message.alias_id for message in messages if message.alias_id and message.delivered_to)
    if not delivery_counts:
        return []
    aliases = db.session.scalars(select(Alias).where(Alias.id.in_(list(delivery_counts)))).all()
    for alias in aliases:
        alias.received_count += delivery_counts[alias.id]
    return [build_alias_change(alias) for alias in aliases]
