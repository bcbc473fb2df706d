from letterlock.errors import ConflictError


class VaultExistsError(ConflictError):
    code = "vault_exists"
    message = "The account already has a vault key with another id."


class VaultErasedError(ConflictError):
    code = "vault_erased"
    message = "The vault key id does not name the account's current vault."
