from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class PublishedEvent:
    account_id: UUID
    name: str
    payload: dict | None

    @classmethod
    def from_room(cls, room, name, payload):
        return cls(UUID(room.removeprefix("account:")), name, payload)
