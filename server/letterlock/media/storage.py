"""Connects media rows to the object store."""

import math
from datetime import timedelta
from typing import IO
from uuid import UUID, uuid4

from letterlock.clock import get_current_time
from letterlock.context import get_services
from letterlock.crypto.files import CHUNK_SIZE_BYTES
from letterlock.crypto.keys import FORMAT_VERSION
from letterlock.crypto.records import TAG_SIZE_BYTES
from letterlock.database import db, transaction
from letterlock.media.models import MediaObject, MediaPurpose, MediaState

OBJECT_KEY_PREFIX = "media/"
# The lifetime of chat media, and of any upload that nothing references.
UPLOAD_LIFETIME = timedelta(hours=24)


def build_object_key(storage_key: UUID) -> str:
    return f"{OBJECT_KEY_PREFIX}{storage_key.hex[:2]}/{storage_key}"


def get_ciphertext_size(plaintext_size_bytes: int) -> int:
    chunk_count = max(1, math.ceil(plaintext_size_bytes / CHUNK_SIZE_BYTES))
    return len(FORMAT_VERSION) + plaintext_size_bytes + chunk_count * TAG_SIZE_BYTES


def get_plaintext_size(ciphertext_size_bytes: int) -> int:
    chunks_size_bytes = ciphertext_size_bytes - len(FORMAT_VERSION)
    chunk_count = math.ceil(chunks_size_bytes / (CHUNK_SIZE_BYTES + TAG_SIZE_BYTES))
    return max(0, chunks_size_bytes - chunk_count * TAG_SIZE_BYTES)


def build_media_object(storage_key: UUID, uploader_id: UUID | None, purpose: MediaPurpose, size_bytes: int) -> MediaObject:
    now = get_current_time()
    return MediaObject(
        storage_key=storage_key,
        uploader_id=uploader_id,
        purpose=purpose,
        state=MediaState.UPLOADING,
        size_bytes=size_bytes,
        created_at=now,
        expires_at=now + UPLOAD_LIFETIME if purpose is MediaPurpose.CHAT else None,
        cleanup_at=now + UPLOAD_LIFETIME,
    )


def is_media_expired(media: MediaObject) -> bool:
    return media.expires_at is not None and media.expires_at <= get_current_time()


def store_inbound_attachment(stream: IO[bytes], size_bytes: int) -> UUID:
    """Store an attachment that the gateway encrypted, and return its storage key. Call it outside a transaction."""
    media = build_media_object(uuid4(), None, MediaPurpose.MAIL, size_bytes)
    # Nobody can read the object before its mail is committed, so the row needs no second transaction.
    media.state = MediaState.STORED
    with transaction():
        db.session.add(media)
    get_services().object_store.put(build_object_key(media.storage_key), stream)
    return media.storage_key


def delete_orphaned_objects() -> int:
    """Delete the objects that have no row, and return their count. Only a restore from backup leaves such objects."""
    object_store = get_services().object_store
    orphaned_keys = [
        object_key
        for object_key in object_store.list_keys(OBJECT_KEY_PREFIX)
        if db.session.get(MediaObject, UUID(object_key.rpartition("/")[2])) is None
    ]
    for object_key in orphaned_keys:
        object_store.delete(object_key)
    return len(orphaned_keys)
