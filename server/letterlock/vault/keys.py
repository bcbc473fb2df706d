"""The vault key's lifecycle: creation, password change and erasure."""

from uuid import UUID

from sqlalchemy import delete

from letterlock.accounts.changes import build_account_change
from letterlock.accounts.credentials import verify_password
from letterlock.accounts.locking import lock_account
from letterlock.accounts.models import Account
from letterlock.crypto.envelopes import seal_envelope
from letterlock.database import db, transaction
from letterlock.sync.change_log import Change, is_entity_logged, record_changes
from letterlock.vault.errors import VaultErasedError, VaultExistsError
from letterlock.vault.items import VAULT_ITEM_ENTITY_TYPE, remove_items
from letterlock.vault.models import VaultKey
from letterlock.vault.schemas import PasswordCheck, VaultKeyEntity, VaultResponse

VAULT_KEY_ENTITY_TYPE = "vaultKey"


def get_vault(account_id: UUID) -> VaultResponse:
    vault_key = db.session.get(VaultKey, account_id)
    return VaultResponse(
        key=VaultKeyEntity.model_validate(vault_key) if vault_key else None,
        password_check=_build_password_check(db.session.get_one(Account, account_id)),
    )


def put_key(account_id: UUID, key: VaultKeyEntity) -> VaultKeyEntity:
    with transaction():
        lock_account(account_id)
        stored_key = db.session.get(VaultKey, account_id)
        if stored_key is None and is_entity_logged(account_id, VAULT_KEY_ENTITY_TYPE, key.id):
            raise VaultErasedError
        if stored_key is not None and stored_key.id != key.id:
            raise VaultExistsError

        db.session.merge(VaultKey(account_id=account_id, **key.model_dump(by_alias=False)))
        record_changes([Change(account_id, VAULT_KEY_ENTITY_TYPE, key.id, key)])
    return key


def erase_vault(account_id: UUID, auth_verifier: bytes) -> None:
    verify_password(account_id, auth_verifier)
    with transaction():
        account = lock_account(account_id)
        key_id = db.session.scalar(delete(VaultKey).where(VaultKey.account_id == account_id).returning(VaultKey.id))
        if key_id is None:
            return
        key_change = Change(account_id, VAULT_KEY_ENTITY_TYPE, key_id, None)
        item_changes = [Change(account_id, VAULT_ITEM_ENTITY_TYPE, item_id, None) for item_id in remove_items(account)]
        record_changes([key_change, *item_changes, build_account_change(account)])


def load_key_entities(account_id: UUID, _key_ids: list[UUID]) -> dict[UUID, VaultKeyEntity]:
    vault_key = db.session.get(VaultKey, account_id)
    return {vault_key.id: VaultKeyEntity.model_validate(vault_key)} if vault_key else {}


def _build_password_check(account: Account) -> PasswordCheck:
    envelope = seal_envelope([account.public_key], "password-check", account.enc_priv_key_pwd)
    return PasswordCheck(
        kdf_salt=account.kdf_salt,
        kdf_version=account.kdf_version,
        envelope_id=envelope.envelope_id,
        enc_body=envelope.enc_body,
        enc_session_key=envelope.enc_session_keys[0],
    )
