from pydantic import BaseModel


class DeletionSettings(BaseModel):
    pass
