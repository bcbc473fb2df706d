from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import model_validator

from letterlock.accounts.schemas import KdfVersion
from letterlock.schemas import Binary, Salt, Schema, Secret, limit_size
from letterlock.units import MIB
from letterlock.vault.models import VaultItemType

# Version byte, nonce, the encrypted 32-byte key and the GCM tag.
ENCRYPTED_KEY_BYTES = 1 + 12 + 32 + 16
MAX_TITLE_BYTES = 2048
MAX_CONTENT_BYTES = 2 * MIB


class VaultKeyEntity(Schema):
    id: UUID
    salt: Salt
    kdf_version: KdfVersion
    enc_vault_key: Annotated[Binary, limit_size(ENCRYPTED_KEY_BYTES, min_bytes=ENCRYPTED_KEY_BYTES)]


class PasswordCheck(Schema):
    """Lets the app test, without telling the server, whether a new vault password equals the account password.

    The envelope holds `encPrivKeyPwd` for the account's own key, so a stolen token allows no offline password guessing.
    """

    kdf_salt: Binary
    kdf_version: int
    envelope_id: UUID
    enc_body: Binary
    enc_session_key: Binary


class VaultResponse(Schema):
    key: VaultKeyEntity | None
    password_check: PasswordCheck


class EraseVaultRequest(Schema):
    auth_verifier: Secret


class SaveVaultItemRequest(Schema):
    vault_key_id: UUID
    revision_id: UUID
    base_revision_id: UUID | None
    type: VaultItemType
    enc_title: Annotated[Binary, limit_size(MAX_TITLE_BYTES)]
    enc_content: Annotated[Binary, limit_size(MAX_CONTENT_BYTES)]
    storage_key: UUID | None = None

    @model_validator(mode="after")
    def check_storage_key(self) -> Self:
        if (self.type is VaultItemType.FILE) != (self.storage_key is not None):
            raise ValueError("storageKey must be set if and only if type is file")
        return self


class VaultItemEntity(Schema):
    id: UUID
    vault_key_id: UUID
    revision_id: UUID
    type: VaultItemType
    enc_title: Binary
    enc_content: Binary
    storage_key: UUID | None
    size_bytes: int
    updated_at: datetime
