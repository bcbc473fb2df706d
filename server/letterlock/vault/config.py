from pydantic import BaseModel


class VaultSettings(BaseModel):
    pass
