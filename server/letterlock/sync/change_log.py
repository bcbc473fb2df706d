"""Writes the per-account change log, and emits each change to the account's devices after the commit."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from functools import cached_property, partial
from uuid import UUID

import orjson
from sqlalchemy import text

from letterlock.database import db, encode_json_parameter, run_after_commit
from letterlock.realtime import AccountEvent, emit_events
from letterlock.schemas import Schema
from letterlock.sync.models import ChangeLogEntry
from letterlock.units import KIB

CHANGE_EVENT = "sync:change"
SYNC_REQUIRED_EVENT = "sync:required"
MAX_EVENT_ENTITY_BYTES = 256 * KIB
MAX_EVENTS_PER_ACCOUNT = 20

# Locks the accounts in id order, advances each one's sequence number by its change count, and upserts the entries.
RECORD_CHANGES = text("""
    WITH input AS (
        SELECT * FROM json_to_recordset(:changes)
        AS change (account_id uuid, entity_type text, entity_id uuid, size_bytes int, later_change_count int)
    ), locked AS (
        SELECT id FROM accounts WHERE id = ANY(ARRAY(SELECT account_id FROM input)) ORDER BY id FOR NO KEY UPDATE
    ), advanced AS (
        UPDATE accounts
        SET sequence_number = sequence_number + CAST(CAST(:change_counts AS jsonb) -> CAST(locked.id AS text) AS int)
        FROM locked WHERE accounts.id = locked.id
        RETURNING accounts.id, sync_epoch, sequence_number
    ), logged AS (
        INSERT INTO change_log (account_id, entity_type, entity_id, size_bytes, sequence_number)
        SELECT account_id, entity_type, entity_id, size_bytes, sequence_number - later_change_count
        FROM input JOIN advanced ON advanced.id = input.account_id
        ON CONFLICT (account_id, entity_type, entity_id)
        DO UPDATE SET sequence_number = excluded.sequence_number, size_bytes = excluded.size_bytes
    )
    SELECT id, sync_epoch, sequence_number FROM advanced
""")


@dataclass(frozen=True)
class UnloadedEntity:
    """Stands in for an entity that is too costly to load for an event. Devices fetch it through `/sync`."""

    size_bytes: int


@dataclass(frozen=True)
class Change:
    account_id: UUID
    entity_type: str
    entity_id: UUID
    # None records a deletion.
    entity: Schema | UnloadedEntity | None
    event_name: str = CHANGE_EVENT

    @cached_property
    def entity_json(self) -> bytes:
        return self.entity.model_dump_json().encode() if isinstance(self.entity, Schema) else b"null"

    @property
    def size_bytes(self) -> int:
        return self.entity.size_bytes if isinstance(self.entity, UnloadedEntity) else len(self.entity_json)

    @property
    def fits_in_event(self) -> bool:
        return not isinstance(self.entity, UnloadedEntity) and self.size_bytes <= MAX_EVENT_ENTITY_BYTES


def record_changes(changes: Iterable[Change]) -> None:
    """Log `changes` in the caller's transaction with one statement. The last change of an entity wins.

    The statement locks the accounts. A transaction that has already locked some of them must have locked them all.
    """
    latest_changes = {(change.account_id, change.entity_type, change.entity_id): change for change in changes}.values()
    if not latest_changes:
        return
    changes_by_account = defaultdict(list)
    for change in latest_changes:
        changes_by_account[change.account_id].append(change)
    accounts = db.session.execute(RECORD_CHANGES, _build_parameters(changes_by_account)).all()
    # A generator, so that the events are built after the commit has released the locks.
    events = (
        event
        for account_id, sync_epoch, sequence_number in accounts
        for event in _iterate_events(account_id, changes_by_account[account_id], sync_epoch, sequence_number)
    )
    run_after_commit(partial(emit_events, events))


def is_entity_logged(account_id: UUID, entity_type: str, entity_id: UUID) -> bool:
    """An id that is logged but has no row belongs to a deleted entity, which must not be created again."""
    return db.session.get(ChangeLogEntry, (account_id, entity_type, entity_id)) is not None


def _build_parameters(changes_by_account: dict[UUID, list[Change]]) -> dict[str, str]:
    rows = [
        {
            "account_id": change.account_id,
            "entity_type": change.entity_type,
            "entity_id": change.entity_id,
            "size_bytes": change.size_bytes,
            "later_change_count": later_change_count,
        }
        for changes in changes_by_account.values()
        for later_change_count, change in enumerate(reversed(changes))
    ]
    change_counts = {account_id: len(changes) for account_id, changes in changes_by_account.items()}
    return {"changes": encode_json_parameter(rows), "change_counts": encode_json_parameter(change_counts)}


def _iterate_events(
    account_id: UUID, changes: list[Change], sync_epoch: UUID, last_sequence_number: int
) -> Iterator[AccountEvent]:
    if len(changes) > MAX_EVENTS_PER_ACCOUNT or not all(change.fits_in_event for change in changes):
        yield AccountEvent(account_id, SYNC_REQUIRED_EVENT)
        return
    for sequence_number, change in enumerate(changes, start=last_sequence_number - len(changes) + 1):
        # A `ChangeEvent`, written directly so that the entity is serialized only once.
        event = {
            "syncEpoch": sync_epoch,
            "sequenceNumber": sequence_number,
            "entityType": change.entity_type,
            "entityId": change.entity_id,
            "entity": orjson.Fragment(change.entity_json),
        }
        yield AccountEvent(account_id, change.event_name, orjson.dumps(event).decode())
