from pydantic import Field

from letterlock.schemas import Schema

MAX_URL_LENGTH = 4096


class ImageQuery(Schema):
    url: str = Field(max_length=MAX_URL_LENGTH)


class UnsubscribeRequest(Schema):
    url: str = Field(max_length=MAX_URL_LENGTH, pattern=r"^[Hh][Tt][Tt][Pp][Ss]://")
