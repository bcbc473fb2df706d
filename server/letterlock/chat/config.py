from pydantic import BaseModel


class ChatSettings(BaseModel):
    pass
