"""Encryption on arrival: a parsed message becomes an envelope and files that only its recipients can open."""

import hashlib
from base64 import b64encode
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import orjson

from letterlock.accounts.addresses import Mailbox
from letterlock.crypto.envelopes import seal_envelope
from letterlock.crypto.files import encrypt_file
from letterlock.crypto.keys import create_key
from letterlock.gateway.authentication.sender import Authentication
from letterlock.gateway.mime.bodies import ParsedAttachment
from letterlock.gateway.mime.headers import NamedAddress
from letterlock.gateway.mime.parser import ParsedMessage
from letterlock.gateway.streams import open_block_stream
from letterlock.mail.attachments import AttachedFile
from letterlock.mail.copies import MailContent, Recipient
from letterlock.mail.delivery import store_inbound_mail
from letterlock.mail.models import SpamReason
from letterlock.mail.schemas import MAX_RECIPIENT_COUNT
from letterlock.media.storage import get_ciphertext_size, store_inbound_attachment
from letterlock.schemas import MAX_ADDRESS_LENGTH

ROW_SPAM_REASONS = {None: None, "dmarc_failed": SpamReason.DMARC_FAILED, "forged_internal_sender": SpamReason.SPOOFED_DOMAIN}


@dataclass(frozen=True)
class StoredAttachment:
    file: AttachedFile
    # The entry in the content JSON, which includes the file key.
    reference: dict[str, object]


def store_encrypted_attachment(attachment: ParsedAttachment) -> StoredAttachment:
    """Encrypt and store `attachment` under a new key. Call it outside a transaction."""
    file_key = create_key()
    ciphertext_digest = hashlib.sha256()

    def iterate_ciphertext() -> Iterator[bytes]:
        for block in encrypt_file(file_key, open_block_stream(attachment.body.iterate_blocks()), attachment.body.size_bytes):
            ciphertext_digest.update(block)
            yield block

    ciphertext_size_bytes = get_ciphertext_size(attachment.body.size_bytes)
    storage_key = store_inbound_attachment(open_block_stream(iterate_ciphertext()), ciphertext_size_bytes)
    reference: dict[str, object] = {
        "fileName": attachment.file_name,
        "contentType": attachment.content_type,
        "contentId": attachment.content_id,
        "sizeBytes": attachment.body.size_bytes,
        "storageKey": storage_key,
        "fileKey": b64encode(file_key).decode(),
        "ciphertextSha256": b64encode(ciphertext_digest.digest()).decode(),
    }
    return StoredAttachment(AttachedFile(storage_key, ciphertext_size_bytes), reference)


def store_encrypted_message(
    message: ParsedMessage, authentication: Authentication, attachments: list[StoredAttachment], mailboxes: list[Mailbox]
) -> None:
    """Store one copy of `message`, which must have an author, in each mailbox, in the caller's transaction."""
    content_json = _serialize_content(message, authentication, attachments)
    envelope = seal_envelope([mailbox.account_public_key for mailbox in mailboxes], "inbound-mail", content_json)
    content = MailContent(
        envelope_id=envelope.envelope_id,
        from_addr=_list_addresses(message.authors)[0],
        to_addrs=_list_addresses(message.to),
        cc_addrs=_list_addresses(message.cc),
        subject=message.subject,
        sent_at=message.sent_at,
        enc_body=envelope.enc_body,
        files=[attachment.file for attachment in attachments],
        spam_reason=ROW_SPAM_REASONS[authentication.spam_reason],
    )
    store_inbound_mail(content, list(map(Recipient, mailboxes, envelope.enc_session_keys)))


def _serialize_content(message: ParsedMessage, authentication: Authentication, attachments: list[StoredAttachment]) -> bytes:
    unsubscribe = message.unsubscribe
    return orjson.dumps(
        {
            "from": message.authors[0],
            "to": message.to,
            "cc": message.cc,
            "replyTo": message.reply_to,
            "subject": message.subject,
            "sentAt": message.sent_at,
            "messageId": message.message_id,
            "inReplyTo": message.in_reply_to,
            "references": message.references,
            "text": message.text,
            "html": message.html,
            "attachments": [attachment.reference for attachment in attachments],
            "headers": message.headers,
            "unsubscribe": (
                unsubscribe and {"mailto": unsubscribe.mailto, "url": unsubscribe.url, "oneClick": unsubscribe.one_click}
            ),
            "authentication": {"spf": authentication.spf, "dkim": authentication.dkim, "dmarc": authentication.dmarc},
            "spamReason": authentication.spam_reason,
        },
        option=orjson.OPT_UTC_Z | orjson.OPT_OMIT_MICROSECONDS,
    )


def _list_addresses(named_addresses: Sequence[NamedAddress]) -> list[str]:
    """Return the addresses for the row's metadata, within the bounds that internal mail has."""
    return [named_address.address.lower()[:MAX_ADDRESS_LENGTH] for named_address in named_addresses[:MAX_RECIPIENT_COUNT]]
