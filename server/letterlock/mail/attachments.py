from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from letterlock.mail.errors import AttachmentsTooLargeError
from letterlock.mail.models import Attachment
from letterlock.mail.schemas import AttachmentInput
from letterlock.media.models import MediaPurpose
from letterlock.media.references import lock_readable_media
from letterlock.media.storage import get_plaintext_size
from letterlock.units import MIB

MAX_TOTAL_ATTACHMENT_BYTES = 25 * MIB


@dataclass(frozen=True)
class AttachedFile:
    """A stored object that every copy of a message shares."""

    storage_key: UUID
    size_bytes: int
    enc_name: bytes | None = None


def lock_attached_files(account_id: UUID, attachments: Sequence[AttachmentInput]) -> list[AttachedFile]:
    """Check that the account can read each object and that together they are within the size limit."""
    enc_names = {attachment.storage_key: attachment.enc_name for attachment in attachments}
    media_objects = lock_readable_media(account_id, MediaPurpose.MAIL, list(enc_names))
    if sum(get_plaintext_size(media.size_bytes) for media in media_objects) > MAX_TOTAL_ATTACHMENT_BYTES:
        raise AttachmentsTooLargeError
    return [AttachedFile(media.storage_key, media.size_bytes, enc_names[media.storage_key]) for media in media_objects]


def build_attachments(files: Sequence[AttachedFile]) -> list[Attachment]:
    return [
        Attachment(id=uuid4(), storage_key=file.storage_key, size_bytes=file.size_bytes, enc_name=file.enc_name)
        for file in files
    ]


def compute_message_size(enc_body: bytes, files: Sequence[AttachedFile]) -> int:
    return len(enc_body) + sum(file.size_bytes for file in files)
