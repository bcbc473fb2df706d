"""References from mail, vault items and chat messages to media. Every function runs in the caller's transaction.

Lock accounts before media, in every transaction that locks both.
"""

from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, insert, or_, select, update

from letterlock.clock import get_current_time
from letterlock.database import db, match_any
from letterlock.media.errors import MediaExpiredError, MediaNotFoundError
from letterlock.media.models import MediaObject, MediaPurpose, MediaReference, MediaState
from letterlock.media.storage import is_media_expired

IS_REFERENCED = exists().where(MediaReference.storage_key == MediaObject.storage_key)


def is_readable_by(account_id: UUID) -> ColumnElement[bool]:
    return or_(MediaObject.uploader_id == account_id, IS_REFERENCED.where(MediaReference.account_id == account_id))


def lock_readable_media(account_id: UUID, purpose: MediaPurpose, storage_keys: Collection[UUID]) -> list[MediaObject]:
    """Return one object per distinct key, protected from the clean-up task until the transaction ends."""
    if not storage_keys:
        return []
    readable_media = db.session.scalars(
        select(MediaObject)
        .where(MediaObject.storage_key.in_(storage_keys), MediaObject.purpose == purpose, is_readable_by(account_id))
        .with_for_update(read=True, key_share=True)
    ).all()
    return require_available(storage_keys, readable_media)


def require_available(storage_keys: Collection[UUID], readable_media: Sequence[MediaObject]) -> list[MediaObject]:
    """Return the objects in the order of `storage_keys`. An error lists every affected key in `details.storageKeys`."""
    if expired_keys := [media.storage_key for media in readable_media if is_media_expired(media)]:
        raise MediaExpiredError(details={"storageKeys": expired_keys})
    stored_media = {media.storage_key: media for media in readable_media if media.state is MediaState.STORED}
    distinct_keys = dict.fromkeys(storage_keys)
    if missing_keys := [storage_key for storage_key in distinct_keys if storage_key not in stored_media]:
        raise MediaNotFoundError(details={"storageKeys": missing_keys})
    return [stored_media[storage_key] for storage_key in distinct_keys]


def add_media_references(storage_keys: Iterable[UUID], readers: Sequence[tuple[UUID, UUID]]) -> None:
    """Reference every key from every `(account_id, entity_id)` in `readers`."""
    rows = [
        {"storage_key": storage_key, "account_id": account_id, "entity_id": entity_id}
        for storage_key in set(storage_keys)
        for account_id, entity_id in readers
    ]
    if rows:
        db.session.execute(insert(MediaReference), rows)


def release_media(purpose: MediaPurpose, entity_ids: Collection[UUID], account_id: UUID | None = None) -> None:
    """Drop the references of `entity_ids`: those of `account_id`, or those of every account if it is None."""
    if not entity_ids:
        return
    conditions = [match_any(MediaReference.entity_id, entity_ids), MediaObject.purpose == purpose]
    if account_id:
        conditions.append(MediaReference.account_id == account_id)
    _release_references(*conditions)


def release_account_media(account_id: UUID) -> None:
    _release_references(MediaReference.account_id == account_id)
    _schedule_cleanup(MediaObject.uploader_id == account_id)


def _release_references(*conditions: ColumnElement[bool]) -> None:
    storage_keys = db.session.scalars(
        delete(MediaReference)
        .where(MediaReference.storage_key == MediaObject.storage_key, *conditions)
        .returning(MediaReference.storage_key)
        .execution_options(synchronize_session=False)
    ).all()
    if storage_keys:
        _schedule_cleanup(match_any(MediaObject.storage_key, storage_keys))


def _schedule_cleanup(condition: ColumnElement[bool]) -> None:
    # Recipients of one mail share its objects, so concurrent deletions must lock them in the same order.
    locked_keys = (
        select(MediaObject.storage_key).where(condition).order_by(MediaObject.storage_key).with_for_update(key_share=True)
    )
    db.session.execute(
        update(MediaObject).where(MediaObject.storage_key.in_(locked_keys)).values(cleanup_at=get_current_time())
    )
