from pydantic import BaseModel

from letterlock.units import GIB


class MediaSettings(BaseModel):
    chat_media_daily_bytes: int = 2 * GIB
    # Mail and vault uploads count toward the quota only once an entity references them.
    unreferenced_upload_bytes: int = GIB
    rate_limit_upload: str = "300/minute"
