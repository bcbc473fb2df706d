from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from letterlock.aliases.models import AliasState
from letterlock.schemas import Binary, PublicKey, Schema, SigningPublicKey, Timestamp, limit_size
from letterlock.units import KIB

EncryptedLabel = Annotated[Binary, limit_size(2 * KIB)]


class AliasEntity(Schema):
    id: UUID
    address: str
    enc_label: Binary | None
    state: AliasState
    received_count: int
    disables_at: datetime | None
    created_at: datetime


class AliasList(Schema):
    items: list[AliasEntity]
    limit: int


class CreateAliasRequest(Schema):
    id: UUID
    public_key: PublicKey
    signing_public_key: SigningPublicKey
    enc_label: EncryptedLabel | None = None
    disables_at: Timestamp | None = None


class UpdateAliasRequest(Schema):
    """Only the fields that are present change. Null clears `encLabel` and `disablesAt`."""

    state: AliasState | None = Field(default=None, description="Also clears `disablesAt`, unless the request sets that.")
    enc_label: EncryptedLabel | None = None
    disables_at: Timestamp | None = None
