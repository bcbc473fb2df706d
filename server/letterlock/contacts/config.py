from pydantic import BaseModel


class ContactSettings(BaseModel):
    pass
