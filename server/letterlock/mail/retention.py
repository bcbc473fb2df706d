from datetime import datetime, timedelta

from letterlock.clock import get_current_time
from letterlock.mail.models import Folder

RETENTION_PERIOD = timedelta(days=30)


def compute_purge_time(folder: Folder) -> datetime | None:
    """Return when mail that enters `folder` now is deleted permanently, or None if it is kept."""
    return get_current_time() + RETENTION_PERIOD if folder in (Folder.TRASH, Folder.SPAM) else None
