from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from letterlock.accounts.authentication import get_caller
from letterlock.rate_limits import limit_by_account
from letterlock.vault import items, keys
from letterlock.vault.schemas import (
    EraseVaultRequest,
    SaveVaultItemRequest,
    VaultItemEntity,
    VaultKeyEntity,
    VaultResponse,
)

blueprint = APIBlueprint("vault", __name__)


@blueprint.get("/vault")
@blueprint.output(VaultResponse)
def get_vault() -> VaultResponse:
    """Return the wrapped vault key, if any. Items arrive through sync."""
    return keys.get_vault(get_caller().account_id)


@blueprint.put("/vault")
@blueprint.input(VaultKeyEntity, arg_name="body")
@blueprint.output(VaultKeyEntity)
def put_vault_key(body: VaultKeyEntity) -> VaultKeyEntity:
    """Create the vault, or store its key under a new password."""
    return keys.put_key(get_caller().account_id, body)


@blueprint.post("/vault/erase")
@limit_by_account(lambda settings: settings.rate_limit_erase_vault)
@blueprint.input(EraseVaultRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def erase_vault(body: EraseVaultRequest) -> None:
    """Delete the vault key and every item. Needs the account password's verifier."""
    keys.erase_vault(get_caller().account_id, body.auth_verifier)


@blueprint.put("/vault/items/<uuid:item_id>")
@blueprint.input(SaveVaultItemRequest, arg_name="body")
@blueprint.output(VaultItemEntity)
def save_vault_item(item_id: UUID, body: SaveVaultItemRequest) -> VaultItemEntity:
    """Create an item, or replace the revision named by baseRevisionId."""
    return items.save_item(get_caller().account_id, item_id, body)


@blueprint.delete("/vault/items/<uuid:item_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_vault_item(item_id: UUID) -> None:
    """Delete an item. Its id can never be used again."""
    items.delete_item(get_caller().account_id, item_id)
