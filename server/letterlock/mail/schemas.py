from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from letterlock.mail.models import Folder, Origin, SpamReason
from letterlock.schemas import Address, Binary, Schema, Secret, Text, WrappedKey, limit_size
from letterlock.units import KIB, MIB

MAX_RECIPIENT_COUNT = 100
MAX_SUBJECT_LENGTH = 998
MAX_BODY_BYTES = 4 * MIB
MAX_ATTACHMENT_COUNT = 100
MAX_BATCH_SIZE = 500
MAX_PAGE_SIZE = 100

EncryptedBody = Annotated[Binary, limit_size(MAX_BODY_BYTES)]
AddressList = Annotated[list[Address], Field(max_length=MAX_RECIPIENT_COUNT)]


class DeliveryStatus(StrEnum):
    DELIVERED = "delivered"
    # Waiting for the relay. A later failure arrives as a notice in the Inbox.
    QUEUED = "queued"
    UNKNOWN_ADDRESS = "unknown_address"
    STORAGE_FULL = "storage_full"


class DeliveryResult(Schema):
    address: str
    status: DeliveryStatus


class AttachmentEntity(Schema):
    id: UUID
    storage_key: UUID
    size_bytes: int
    enc_name: Binary | None


class MailEntity(Schema):
    id: UUID
    folder: Folder
    alias_id: UUID | None
    delivered_to: str | None = Field(description="The account's address that received the mail. Null for sent mail.")
    from_addr: str
    to_addrs: list[str]
    cc_addrs: list[str]
    subject: str
    sent_at: datetime
    received_at: datetime
    origin: Origin
    envelope_id: UUID
    enc_body: Binary
    enc_session_key: Binary
    enc_bcc: Binary | None
    sender_public_key: Binary | None
    sender_signing_public_key: Binary | None
    read: bool
    starred: bool
    size_bytes: int
    spam_reason: SpamReason | None
    delivery_results: list[DeliveryResult] | None
    attachments: list[AttachmentEntity]


class DraftEntity(Schema):
    id: UUID
    revision_id: UUID
    enc_body: Binary
    attachments: list[AttachmentEntity]
    updated_at: datetime


class AttachmentInput(Schema):
    storage_key: UUID
    enc_name: Annotated[Binary, limit_size(KIB)] | None = None


class RecipientKey(Schema):
    address: Address
    enc_session_key: WrappedKey


class SendMailRequest(Schema):
    id: UUID = Field(description="The id of the Sent row. Repeating it returns the first result.")
    envelope_id: UUID
    from_addr: Address
    to_addrs: AddressList
    cc_addrs: AddressList = Field(default_factory=list)
    bcc_addrs: AddressList = Field(default_factory=list)
    subject: Text = Field(max_length=MAX_SUBJECT_LENGTH)
    enc_body: EncryptedBody
    enc_session_key: WrappedKey = Field(description="Wrapped to the key of `fromAddr`.")
    enc_bcc: Annotated[Binary, limit_size(64 * KIB)] | None = None
    recipient_keys: list[RecipientKey] = Field(default_factory=list, max_length=MAX_RECIPIENT_COUNT)
    session_key: Secret | None = Field(default=None, repr=False, description="Required if a recipient is external.")
    attachments: list[AttachmentInput] = Field(default_factory=list, max_length=MAX_ATTACHMENT_COUNT)
    draft_id: UUID | None = None

    @property
    def recipients(self) -> list[str]:
        return list(dict.fromkeys([*self.to_addrs, *self.cc_addrs, *self.bcc_addrs]))

    @model_validator(mode="after")
    def validate_recipient_count(self) -> Self:
        if not 1 <= len(self.recipients) <= MAX_RECIPIENT_COUNT:
            raise ValueError(f"toAddrs, ccAddrs and bccAddrs must hold 1 to {MAX_RECIPIENT_COUNT} addresses in total")
        return self


class SendMailResponse(Schema):
    id: UUID
    results: list[DeliveryResult]


class MailPageQuery(Schema):
    folder: Folder = Folder.INBOX
    alias_id: UUID | None = None
    limit: int = Field(default=50, ge=1, le=MAX_PAGE_SIZE)
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,17}:[0-9a-f]{32}$")


class MailPage(Schema):
    items: list[MailEntity]
    next_cursor: str | None


class MailUpdate(Schema):
    folder: Literal["inbox", "sent", "archive", "spam", "trash"] | None = None
    read: bool | None = None
    starred: bool | None = None


class MailBatch(Schema):
    ids: list[UUID] = Field(max_length=MAX_BATCH_SIZE)


class MailBatchUpdate(MailBatch, MailUpdate):
    pass


class PutDraftRequest(Schema):
    revision_id: UUID
    base_revision_id: UUID | None = None
    enc_body: EncryptedBody
    attachments: list[AttachmentInput] = Field(default_factory=list, max_length=MAX_ATTACHMENT_COUNT)
