from pydantic import BaseModel


class SecuritySettings(BaseModel):
    pass
