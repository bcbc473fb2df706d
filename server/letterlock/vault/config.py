from pydantic import BaseModel


class VaultSettings(BaseModel):
    rate_limit_erase_vault: str = "10/hour"
