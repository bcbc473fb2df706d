"""Vault notes and files, replaced revision by revision."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from letterlock.accounts.changes import build_account_change
from letterlock.accounts.locking import lock_account
from letterlock.accounts.models import Account
from letterlock.accounts.plans import require_capacity
from letterlock.clock import get_current_time
from letterlock.database import db, transaction
from letterlock.errors import EntityDeletedError, RevisionConflictError
from letterlock.media.models import MediaPurpose
from letterlock.media.references import add_media_references, lock_readable_media, release_media
from letterlock.sync.change_log import Change, is_entity_logged, record_changes
from letterlock.vault.errors import VaultErasedError
from letterlock.vault.models import VaultItem, VaultKey
from letterlock.vault.schemas import SaveVaultItemRequest, VaultItemEntity

VAULT_ITEM_ENTITY_TYPE = "vaultItem"


def save_item(account_id: UUID, item_id: UUID, revision: SaveVaultItemRequest) -> VaultItemEntity:
    with transaction():
        account = lock_account(account_id)
        if db.session.scalar(select(VaultKey.id).where(VaultKey.account_id == account_id)) != revision.vault_key_id:
            raise VaultErasedError

        item = db.session.get(VaultItem, (account_id, item_id))
        if item is None:
            if is_entity_logged(account_id, VAULT_ITEM_ENTITY_TYPE, item_id):
                raise EntityDeletedError
            item = VaultItem(account_id=account_id, id=item_id, vault_key_id=revision.vault_key_id, size_bytes=0)
        elif item.revision_id == revision.revision_id:
            return VaultItemEntity.model_validate(item)
        elif item.revision_id != revision.base_revision_id:
            raise RevisionConflictError(details={"revisionId": item.revision_id})

        _apply_revision(account, item, revision)
        entity = VaultItemEntity.model_validate(item)
        record_changes([Change(account_id, VAULT_ITEM_ENTITY_TYPE, item_id, entity), build_account_change(account)])
    return entity


def delete_item(account_id: UUID, item_id: UUID) -> None:
    """Log the deletion even if the item is not stored yet, which refuses a save that is still in flight."""
    with transaction():
        account = lock_account(account_id)
        remove_items(account, VaultItem.id == item_id)
        record_changes([Change(account_id, VAULT_ITEM_ENTITY_TYPE, item_id, None), build_account_change(account)])


def remove_items(locked_account: Account, *conditions: ColumnElement[bool]) -> list[UUID]:
    """Delete the account's items that match `conditions`, free their quota and files, and return their ids."""
    rows = db.session.execute(
        delete(VaultItem)
        .where(VaultItem.account_id == locked_account.id, *conditions)
        .returning(VaultItem.id, VaultItem.size_bytes)
    ).all()
    item_ids = [row.id for row in rows]
    release_media(MediaPurpose.VAULT, item_ids, locked_account.id)
    _add_usage(locked_account, -sum(row.size_bytes for row in rows))
    return item_ids


def load_item_entities(account_id: UUID, item_ids: list[UUID]) -> dict[UUID, VaultItemEntity]:
    items = db.session.scalars(select(VaultItem).where(VaultItem.account_id == account_id, VaultItem.id.in_(item_ids)))
    return {item.id: VaultItemEntity.model_validate(item) for item in items}


def _apply_revision(account: Account, item: VaultItem, revision: SaveVaultItemRequest) -> None:
    storage_keys = [revision.storage_key] if revision.storage_key else []
    files = lock_readable_media(account.id, MediaPurpose.VAULT, storage_keys)
    size_bytes = len(revision.enc_title) + len(revision.enc_content) + sum(file.size_bytes for file in files)
    if size_bytes > item.size_bytes:
        require_capacity(account)

    if item.storage_key != revision.storage_key:
        release_media(MediaPurpose.VAULT, [item.id], account.id)
        add_media_references(storage_keys, [(account.id, item.id)])
    _add_usage(account, size_bytes - item.size_bytes)

    item.revision_id = revision.revision_id
    item.type = revision.type
    item.enc_title = revision.enc_title
    item.enc_content = revision.enc_content
    item.storage_key = revision.storage_key
    item.size_bytes = size_bytes
    item.updated_at = get_current_time()
    db.session.add(item)


def _add_usage(account: Account, added_bytes: int) -> None:
    account.used_bytes += added_bytes
    account.vault_bytes += added_bytes
