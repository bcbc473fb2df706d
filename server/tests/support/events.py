import json
from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class PublishedEvent:
    account_id: UUID
    name: str
    payload: dict | None

    @classmethod
    def from_entry(cls, room, name, payload_json):
        return cls(UUID(room.removeprefix("account:")), name, payload_json and json.loads(payload_json))
