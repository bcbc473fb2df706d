"""Reads pages of the change log."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, update

from letterlock.accounts.models import Account, RevocationReason
from letterlock.accounts.sessions import revoke_sessions
from letterlock.database import db, transaction
from letterlock.errors import ConflictError
from letterlock.feature import get_features
from letterlock.pagination import take_page
from letterlock.schemas import Schema
from letterlock.sync.models import ChangeLogEntry
from letterlock.sync.schemas import SyncChange, SyncPage

MAX_PAGE_CHANGE_COUNT = 200


class SyncEpochChangedError(ConflictError):
    code = "sync_epoch_changed"
    message = "cursor predates a restore from backup. Sync again without a cursor."


def get_sync_page(account_id: UUID, cursor: str | None) -> SyncPage:
    # Sequence numbers are assigned under the account's lock, so every entry up to this one is already committed.
    sync_epoch, latest_sequence_number = db.session.execute(
        select(Account.sync_epoch, Account.sequence_number).where(Account.id == account_id)
    ).one()
    cursor_epoch, _, cursor_sequence_number = (cursor or f"{sync_epoch}:0").partition(":")
    if cursor_epoch != str(sync_epoch) or int(cursor_sequence_number) > latest_sequence_number:
        raise SyncEpochChangedError

    candidates = db.session.scalars(
        select(ChangeLogEntry)
        .where(
            ChangeLogEntry.account_id == account_id,
            ChangeLogEntry.sequence_number > int(cursor_sequence_number),
            ChangeLogEntry.sequence_number <= latest_sequence_number,
        )
        .order_by(ChangeLogEntry.sequence_number)
        .limit(MAX_PAGE_CHANGE_COUNT + 1)
    ).all()
    entries = take_page(candidates, MAX_PAGE_CHANGE_COUNT, lambda entry: entry.size_bytes)
    has_more = len(entries) < len(candidates)
    return SyncPage(
        changes=_load_changes(account_id, entries),
        sync_epoch=sync_epoch,
        sequence_number=entries[-1].sequence_number if has_more else latest_sequence_number,
        has_more=has_more,
        latest_sequence_number=latest_sequence_number,
    )


def reset_sync_epochs() -> None:
    """Invalidate every cursor and session. Devices can hold changes and credentials that a restored database lacks."""
    with transaction():
        db.session.execute(update(Account).values(sync_epoch=func.gen_random_uuid()))
        revoke_sessions(RevocationReason.BACKUP_RESTORED)


def _load_changes(account_id: UUID, entries: Sequence[ChangeLogEntry]) -> list[SyncChange]:
    loaders = {entity.entity_type: entity.load for feature in get_features() for entity in feature.sync_entities}
    entity_ids_by_type = defaultdict(list)
    for entry in entries:
        entity_ids_by_type[entry.entity_type].append(entry.entity_id)
    entities_by_type = {
        entity_type: loaders[entity_type](account_id, entity_ids) for entity_type, entity_ids in entity_ids_by_type.items()
    }
    return [_build_change(entry, entities_by_type[entry.entity_type].get(entry.entity_id)) for entry in entries]


def _build_change(entry: ChangeLogEntry, entity: Schema | None) -> SyncChange:
    return SyncChange(
        sequence_number=entry.sequence_number,
        entity_type=entry.entity_type,
        entity_id=entry.entity_id,
        entity=entity.model_dump(mode="json") if entity else None,
    )
