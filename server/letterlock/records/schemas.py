from typing import Annotated
from uuid import UUID

from pydantic import Field

from letterlock.schemas import Binary, Schema, limit_size
from letterlock.units import KIB

MAX_RECORD_BYTES = 16 * KIB


class PutRecordRequest(Schema):
    purpose: str = Field(pattern=r"^[a-zA-Z0-9-]{1,64}$")
    enc_content: Annotated[Binary, limit_size(MAX_RECORD_BYTES)]
    create_only: bool = Field(default=False, description="Keep and return an existing record instead of replacing it.")


class RecordEntity(Schema):
    id: UUID
    purpose: str
    enc_content: Binary
