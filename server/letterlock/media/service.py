"""Upload and download."""

import os
from typing import IO
from uuid import UUID

from sqlalchemy import func, select

from letterlock.accounts.locking import lock_account
from letterlock.accounts.plans import require_capacity
from letterlock.clock import get_current_time
from letterlock.context import get_services, get_settings
from letterlock.database import db, transaction
from letterlock.errors import ConflictError, PayloadTooLargeError, ServiceUnavailableError
from letterlock.media.errors import MediaExpiredError, MediaNotFoundError, UploadLimitReachedError
from letterlock.media.models import MediaObject, MediaPurpose, MediaState
from letterlock.media.references import IS_REFERENCED, is_readable_by, require_available
from letterlock.media.storage import (
    UPLOAD_LIFETIME,
    build_media_object,
    build_object_key,
    get_ciphertext_size,
    is_media_expired,
)
from letterlock.storage.object_store import ObjectNotFoundError
from letterlock.units import MIB

MAX_OBJECT_BYTES = get_ciphertext_size(100 * MIB)


def upload_media(account_id: UUID, storage_key: UUID, purpose: MediaPurpose, stream: IO[bytes]) -> MediaObject:
    """Store the seekable `stream`. Repeating an upload returns the first result, or completes an interrupted one."""
    size_bytes = stream.seek(0, os.SEEK_END)
    if size_bytes > MAX_OBJECT_BYTES:
        raise PayloadTooLargeError(details={"limitBytes": MAX_OBJECT_BYTES})
    media = _reserve_upload(account_id, storage_key, purpose, size_bytes)
    if media.state is MediaState.UPLOADING:
        stream.seek(0)
        get_services().object_store.put(build_object_key(storage_key), stream)
        with transaction():
            media.state = MediaState.STORED
    return media


def open_media(account_id: UUID, storage_key: UUID) -> tuple[IO[bytes], int]:
    """Return the object's stream and its size in bytes."""
    with transaction():
        readable_media = db.session.scalars(
            select(MediaObject).where(MediaObject.storage_key == storage_key, is_readable_by(account_id))
        ).all()
    [media] = require_available([storage_key], readable_media)
    try:
        return get_services().object_store.open(build_object_key(storage_key)), media.size_bytes
    except ObjectNotFoundError as error:
        raise MediaNotFoundError from error


def _reserve_upload(account_id: UUID, storage_key: UUID, purpose: MediaPurpose, size_bytes: int) -> MediaObject:
    with transaction():
        account = lock_account(account_id)
        media = db.session.get(MediaObject, storage_key, with_for_update={"key_share": True})
        if media is None:
            require_capacity(account)
            _check_upload_limit(account_id, purpose, size_bytes)
            media = build_media_object(storage_key, account_id, purpose, size_bytes)
            db.session.add(media)
        elif (media.uploader_id, media.purpose, media.size_bytes) == (account_id, purpose, size_bytes):
            _renew_upload(media)
        else:
            raise ConflictError("storageKey is in use for another object.")
    return media


def _renew_upload(media: MediaObject) -> None:
    if is_media_expired(media):
        raise MediaExpiredError
    if media.state is MediaState.DELETED:
        raise ServiceUnavailableError("The previous object under storageKey is being deleted. Retry later.")
    media.cleanup_at = media.expires_at or get_current_time() + UPLOAD_LIFETIME


def _check_upload_limit(account_id: UUID, purpose: MediaPurpose, size_bytes: int) -> None:
    """Bound the uploads that the quota does not count: chat media, and whatever nothing references yet."""
    if purpose is MediaPurpose.CHAT:
        limit_bytes = get_settings().chat_media_daily_bytes
        is_counted = MediaObject.purpose == MediaPurpose.CHAT
    else:
        limit_bytes = get_settings().unreferenced_upload_bytes
        is_counted = (MediaObject.purpose != MediaPurpose.CHAT) & ~IS_REFERENCED
    uploaded_bytes = db.session.execute(
        select(func.coalesce(func.sum(MediaObject.size_bytes), 0)).where(
            MediaObject.uploader_id == account_id, MediaObject.created_at > get_current_time() - UPLOAD_LIFETIME, is_counted
        )
    ).scalar_one()
    if uploaded_bytes + size_bytes > limit_bytes:
        raise UploadLimitReachedError(details={"limitBytes": limit_bytes})
