from typing import Any
from uuid import UUID

from pydantic import Field

from letterlock.schemas import Schema


class SyncQuery(Schema):
    cursor: str | None = Field(
        default=None,
        pattern=r"^[0-9a-f-]{36}:[0-9]{1,18}$",
        description="`<syncEpoch>:<sequenceNumber>` of the last applied change. Omit it to sync from the start.",
    )


class SyncChange(Schema):
    sequence_number: int
    entity_type: str
    entity_id: UUID
    entity: dict[str, Any] | None = Field(description="Null if deleted. `x-sync-entities` has the schema of each type.")


class ChangeEvent(SyncChange):
    sync_epoch: UUID


class SyncPage(Schema):
    changes: list[SyncChange]
    sync_epoch: UUID
    sequence_number: int
    has_more: bool
    latest_sequence_number: int
