from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from letterlock.chat.conversation_schemas import MAX_MEMBER_COUNT, SmallRecord
from letterlock.chat.models import MessageKind, ReceiptState
from letterlock.schemas import Binary, Schema, WrappedKey, limit_size
from letterlock.units import KIB

MAX_MESSAGE_BYTES = 64 * KIB
# Ten photos, each with a thumbnail.
MAX_MEDIA_KEY_COUNT = 20
MAX_RECEIPT_BATCH_SIZE = 500

MessageRecord = Annotated[Binary, limit_size(MAX_MESSAGE_BYTES)]
# The upper bound is JavaScript's largest exact integer.
RevisionNumber = Annotated[int, Field(ge=1, lt=2**53)]


class SendMessageRequest(Schema):
    id: UUID
    conversation_id: UUID
    kind: MessageKind
    envelope_id: UUID
    enc_body: MessageRecord
    payloads: dict[UUID, WrappedKey] = Field(max_length=MAX_MEMBER_COUNT, fail_fast=True)
    media_keys: list[UUID] = Field(default_factory=list, max_length=MAX_MEDIA_KEY_COUNT)
    expires_after_sec: Literal[30, 300, 3600, 86400] | None = None
    view_once: bool = False

    @model_validator(mode="after")
    def validate_kind(self) -> Self:
        if bool(self.media_keys) == (self.kind is MessageKind.TEXT):
            raise ValueError("mediaKeys must be empty for kind text, and non-empty for every other kind")
        if self.view_once and self.kind is not MessageKind.ALBUM:
            raise ValueError("viewOnce requires kind album")
        return self


class SendMessageResult(Schema):
    id: UUID
    position: int
    sent_at: datetime


class ChatMessageEntity(Schema):
    id: UUID
    conversation_id: UUID
    position: int
    sender_id: UUID | None
    sender_address: str
    sender_public_key: Binary
    sender_signing_public_key: Binary
    kind: MessageKind
    envelope_id: UUID
    enc_body: Binary | None
    media_keys: list[UUID]
    expires_after_sec: int | None
    view_once: bool
    sent_at: datetime
    deleted: bool = False
    enc_edit: Binary | None = None
    edit_revision_number: int = 0
    edited_at: datetime | None = None
    payloads: dict[UUID, Binary] = Field(
        default_factory=dict, description="Holds at most the receiving account's wrapped key."
    )
    expires_at: datetime | None = Field(default=None, description="When the receiving account's payload is deleted.")


class DeliveryReceiptRequest(Schema):
    conversation_id: UUID
    message_ids: list[UUID] = Field(max_length=MAX_RECEIPT_BATCH_SIZE)


class ReadReceiptRequest(DeliveryReceiptRequest):
    is_private: bool = Field(default=False, description="Start timers and inform the reader's devices, but not the sender.")


class ReceiptEntity(Schema):
    id: UUID
    message_id: UUID
    conversation_id: UUID
    account_id: UUID
    state: ReceiptState
    at: datetime
    viewed_at: datetime | None


class ReactionRequest(Schema):
    message_id: UUID
    enc_emoji: SmallRecord
    revision_number: RevisionNumber


class ReactionEntity(Schema):
    id: UUID
    message_id: UUID
    conversation_id: UUID
    account_id: UUID
    author_address: str
    author_public_key: Binary
    author_signing_public_key: Binary
    enc_emoji: Binary
    revision_number: int


class EditMessageRequest(Schema):
    message_id: UUID
    enc_edit: MessageRecord
    revision_number: RevisionNumber


class DeleteMessageRequest(Schema):
    message_id: UUID
    scope: Literal["me", "everyone"]


class CaptureReport(Schema):
    message_id: UUID


class CaptureNoticeEntity(Schema):
    id: UUID
    message_id: UUID
    conversation_id: UUID
    account_id: UUID
    captured_at: datetime


class TypingRequest(Schema):
    conversation_id: UUID
    is_typing: bool


class TypingEvent(TypingRequest):
    account_id: UUID
