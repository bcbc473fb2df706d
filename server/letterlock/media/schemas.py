from datetime import datetime
from uuid import UUID

from apiflask.fields import UploadFile

from letterlock.media.models import MediaPurpose
from letterlock.schemas import Schema


class UploadMediaRequest(Schema):
    storage_key: UUID
    purpose: MediaPurpose
    file: UploadFile


class UploadMediaResponse(Schema):
    storage_key: UUID
    size_bytes: int
    expires_at: datetime | None
