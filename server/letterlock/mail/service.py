"""Lists, updates and deletes stored mail."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, delete, func, select, tuple_, update

from letterlock.accounts.changes import build_account_change
from letterlock.accounts.locking import lock_account
from letterlock.database import db, transaction
from letterlock.errors import NotFoundError
from letterlock.mail.changes import IS_DRAFT, MAIL_ENTITY_TYPE, is_selected, load_mail_entities
from letterlock.mail.models import Folder, MailMessage
from letterlock.mail.retention import compute_purge_time
from letterlock.mail.schemas import MailEntity, MailPage, MailPageQuery, MailUpdate
from letterlock.media.models import MediaPurpose
from letterlock.media.references import release_media
from letterlock.pagination import take_page
from letterlock.sync.change_log import MAX_EVENT_ENTITY_BYTES, MAX_EVENTS_PER_ACCOUNT, Change, UnloadedEntity, record_changes
from letterlock.units import KIB

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

# The body in base64 plus the other fields. PostgreSQL answers `octet_length` without reading the body.
ESTIMATED_ENTITY_BYTES = (func.octet_length(MailMessage.enc_body, type_=Integer) * 4 // 3 + KIB).label("entity_bytes")


def list_mail(account_id: UUID, query: MailPageQuery) -> MailPage:
    conditions = [MailMessage.account_id == account_id, MailMessage.folder == query.folder]
    if query.alias_id:
        conditions.append(MailMessage.alias_id == query.alias_id)
    if query.cursor:
        conditions.append(tuple_(MailMessage.received_at, MailMessage.id) < _decode_cursor(query.cursor))
    candidates = db.session.execute(
        select(MailMessage.id, MailMessage.received_at, ESTIMATED_ENTITY_BYTES)
        .where(*conditions)
        .order_by(MailMessage.received_at.desc(), MailMessage.id.desc())
        .limit(query.limit + 1)
    ).all()

    rows = take_page(candidates, query.limit, lambda row: row.entity_bytes)
    entities = load_mail_entities(account_id, [row.id for row in rows])
    return MailPage(
        items=[entities[row.id] for row in rows if row.id in entities],
        next_cursor=_encode_cursor(rows[-1].received_at, rows[-1].id) if len(rows) < len(candidates) else None,
    )


def get_mail(account_id: UUID, mail_id: UUID) -> MailEntity:
    entity = load_mail_entities(account_id, [mail_id]).get(mail_id)
    if entity is None:
        raise NotFoundError
    return entity


def update_mail(account_id: UUID, mail_ids: Sequence[UUID], mail_update: MailUpdate) -> None:
    """Ids that the account does not have are ignored, because another device can have deleted them."""
    values: dict[str, Any] = mail_update.model_dump(include=set(MailUpdate.model_fields), exclude_none=True, by_alias=False)
    if not values:
        return
    if mail_update.folder:
        values["purge_at"] = compute_purge_time(Folder(mail_update.folder))
    with transaction():
        lock_account(account_id)
        updated_rows = db.session.execute(
            update(MailMessage)
            .where(is_selected(account_id, mail_ids), ~IS_DRAFT)
            .values(values)
            .returning(MailMessage.id, ESTIMATED_ENTITY_BYTES)
        )
        record_changes(_build_update_changes(account_id, {row.id: row.entity_bytes for row in updated_rows}))


def delete_mail(account_id: UUID, mail_ids: Sequence[UUID], *conditions: ColumnElement[bool]) -> None:
    """Permanently delete those of `mail_ids` that match `conditions`, and free their quota in the same transaction."""
    with transaction():
        account = lock_account(account_id)
        deleted_rows = db.session.execute(
            delete(MailMessage)
            .where(is_selected(account_id, mail_ids), ~IS_DRAFT, *conditions)
            .returning(MailMessage.id, MailMessage.size_bytes)
        ).all()
        account.used_bytes -= sum(row.size_bytes for row in deleted_rows)
        release_media(MediaPurpose.MAIL, [row.id for row in deleted_rows], account_id)
        deletions = [Change(account_id, MAIL_ENTITY_TYPE, row.id, None) for row in deleted_rows]
        record_changes([*deletions, build_account_change(account)])


def _build_update_changes(account_id: UUID, entity_sizes: dict[UUID, int]) -> list[Change]:
    """Load the bodies only if they will be emitted as socket events."""
    entities: Mapping[UUID, MailEntity | UnloadedEntity]
    if len(entity_sizes) <= MAX_EVENTS_PER_ACCOUNT and sum(entity_sizes.values()) <= MAX_EVENT_ENTITY_BYTES:
        entities = load_mail_entities(account_id, list(entity_sizes))
    else:
        entities = {mail_id: UnloadedEntity(size_bytes) for mail_id, size_bytes in entity_sizes.items()}
    return [Change(account_id, MAIL_ENTITY_TYPE, mail_id, entity) for mail_id, entity in entities.items()]


def _encode_cursor(received_at: datetime, mail_id: UUID) -> str:
    return f"{(received_at - UNIX_EPOCH) // MICROSECOND}:{mail_id.hex}"


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, _, mail_id = cursor.partition(":")
    return UNIX_EPOCH + int(microseconds) * MICROSECOND, UUID(mail_id)
