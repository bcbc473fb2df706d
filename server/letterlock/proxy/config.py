from pydantic import BaseModel


class ProxySettings(BaseModel):
    pass
