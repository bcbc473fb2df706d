"""Stores the copies of one message. Internal sends and the gateway both end here."""

from collections import Counter
from collections.abc import Sequence
from typing import Any

from sqlalchemy import insert, literal_column, select, text, update

from letterlock.accounts.changes import ACCOUNT_ENTITY_COLUMNS, build_account_change
from letterlock.aliases.changes import build_alias_change
from letterlock.aliases.models import Alias
from letterlock.database import db, encode_json_parameter
from letterlock.mail.changes import MAIL_ENTITY_TYPE
from letterlock.mail.copies import MailContent, MailCopy, Recipient, build_received_copy
from letterlock.mail.models import Attachment, Folder, MailMessage, SpamReason
from letterlock.mail.retention import compute_purge_time
from letterlock.media.references import add_media_references
from letterlock.sync.change_log import Change, record_changes

METADATA_COLUMN_NAMES = ", ".join(column.name for column in MailMessage.__table__.columns if column.name != "enc_body")
ACCOUNT_COLUMN_NAMES = ", ".join(column.key for column in ACCOUNT_ENTITY_COLUMNS)

# Locks the accounts in id order, inserts the copies of those that still exist, and charges them. The body is sent once.
INSERT_COPIES = text(f"""
    WITH copies AS (
        SELECT * FROM json_populate_recordset(CAST(NULL AS mail_messages), :copies)
    ), locked AS (
        SELECT id AS account_id FROM accounts WHERE id = ANY(ARRAY(SELECT account_id FROM copies))
        ORDER BY id FOR NO KEY UPDATE
    ), inserted AS (
        INSERT INTO mail_messages ({METADATA_COLUMN_NAMES}, enc_body)
        SELECT {METADATA_COLUMN_NAMES}, :enc_body FROM copies JOIN locked USING (account_id)
    )
    UPDATE accounts SET used_bytes = used_bytes + (SELECT sum(size_bytes) FROM copies WHERE account_id = accounts.id)
    WHERE id = ANY(ARRAY(SELECT account_id FROM locked))
    RETURNING {ACCOUNT_COLUMN_NAMES},
        EXISTS (SELECT FROM blocked_addresses WHERE owner_id = accounts.id AND address = :sender_address)
""").columns(*ACCOUNT_ENTITY_COLUMNS, literal_column("has_blocked_sender"))


def store_inbound_mail(content: MailContent, recipients: Sequence[Recipient]) -> None:
    """Store mail that the server encrypted, in the caller's transaction.

    The quota is not checked here: SMTP can refuse a single recipient only at RCPT, and a failure notice must always arrive.
    """
    record_changes(store_copies(content, [build_received_copy(content, recipient) for recipient in recipients]))


def store_copies(content: MailContent, copies: Sequence[MailCopy]) -> list[Change]:
    """Store the `copies` of the accounts that still exist, and return the changes for the caller to record.

    `used_bytes` of an `Account` that the session has loaded is stale afterwards.
    """
    # A pending assignment to `used_bytes` would otherwise overwrite the charge.
    db.session.flush()
    parameters = {
        "copies": encode_json_parameter([_build_metadata_row(copy) for copy in copies]),
        "enc_body": content.enc_body,
        # `from_addr` can carry a +tag, which must not let an internal sender evade a block.
        "sender_address": content.sender.address if content.sender else content.from_addr.lower(),
    }
    accounts = {account.id: account for account in db.session.connection().execute(INSERT_COPIES, parameters).all()}
    stored_copies = [copy for copy in copies if copy.account_id in accounts]
    received_copies = [copy for copy in stored_copies if copy.entity.delivered_to]
    _move_blocked_copies_to_spam([copy for copy in received_copies if accounts[copy.account_id].has_blocked_sender])
    _insert_attachments(content, stored_copies)
    return [
        *(Change(copy.account_id, MAIL_ENTITY_TYPE, copy.entity.id, copy.entity) for copy in stored_copies),
        *_count_alias_deliveries(received_copies),
        *map(build_account_change, accounts.values()),
    ]


def _build_metadata_row(copy: MailCopy) -> dict[str, Any]:
    # Each column takes the field of the same name, and is NULL without one.
    fields = copy.entity.model_dump(by_alias=False, exclude={"enc_body", "attachments"})
    return {**fields, "account_id": copy.account_id, "purge_at": compute_purge_time(copy.entity.folder)}


def _move_blocked_copies_to_spam(copies: Sequence[MailCopy]) -> None:
    if not copies:
        return
    for copy in copies:
        copy.entity.folder, copy.entity.spam_reason = Folder.SPAM, SpamReason.BLOCKED_SENDER
    db.session.execute(
        update(MailMessage)
        .where(MailMessage.id.in_([copy.entity.id for copy in copies]))
        .values(folder=Folder.SPAM, spam_reason=SpamReason.BLOCKED_SENDER, purge_at=compute_purge_time(Folder.SPAM))
    )


def _insert_attachments(content: MailContent, copies: Sequence[MailCopy]) -> None:
    rows = [dict(attachment, message_id=copy.entity.id) for copy in copies for attachment in copy.entity.attachments]
    if rows:
        db.session.execute(insert(Attachment), rows)
        readers = [(copy.account_id, copy.entity.id) for copy in copies]
        add_media_references([file.storage_key for file in content.files], readers)


def _count_alias_deliveries(copies: Sequence[MailCopy]) -> list[Change]:
    delivery_counts = Counter(copy.entity.alias_id for copy in copies if copy.entity.alias_id)
    if not delivery_counts:
        return []
    aliases = db.session.scalars(select(Alias).where(Alias.id.in_(list(delivery_counts)))).all()
    for alias in aliases:
        alias.received_count += delivery_counts[alias.id]
    return [build_alias_change(alias) for alias in aliases]
