"""Deletes expired and unreferenced objects."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, or_, select, update

from letterlock.clock import get_current_time
from letterlock.context import get_services
from letterlock.database import db, transaction
from letterlock.media.models import MediaObject, MediaState
from letterlock.media.references import IS_REFERENCED
from letterlock.media.storage import build_object_key

BATCH_SIZE = 200
RETRY_DELAY = timedelta(minutes=10)


@shared_task
def clean_up_media() -> None:
    while True:
        with transaction():
            due_keys = _lock_due_media()
            if not due_keys:
                return
            obsolete_keys = _mark_obsolete_media(due_keys)
        _delete_media(obsolete_keys)


def _lock_due_media() -> Sequence[UUID]:
    # A locked row is skipped: a transaction is adding a reference to it, or another worker has it.
    return db.session.scalars(
        select(MediaObject.storage_key)
        .where(MediaObject.cleanup_at <= get_current_time())
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()


def _mark_obsolete_media(due_keys: Sequence[UUID]) -> Sequence[UUID]:
    """Return the keys to delete, which become due again after `RETRY_DELAY` in case this worker crashes first."""
    now = get_current_time()
    update_due_media = update(MediaObject).where(MediaObject.storage_key.in_(due_keys))
    db.session.execute(update_due_media.values(cleanup_at=MediaObject.expires_at))
    return db.session.scalars(
        update_due_media.where(or_(MediaObject.expires_at <= now, ~IS_REFERENCED))
        .values(state=MediaState.DELETED, cleanup_at=now + RETRY_DELAY)
        .returning(MediaObject.storage_key)
    ).all()


def _delete_media(storage_keys: Sequence[UUID]) -> None:
    for storage_key in storage_keys:
        get_services().object_store.delete(build_object_key(storage_key))
    is_in_batch = MediaObject.storage_key.in_(storage_keys)
    with transaction():
        db.session.execute(update(MediaObject).where(is_in_batch).values(cleanup_at=None))
        # The row of expired chat media stays while a message references it, so that members get 410 instead of 404.
        db.session.execute(delete(MediaObject).where(is_in_batch, ~IS_REFERENCED))
