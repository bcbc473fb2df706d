from sqlalchemy import exists, select

from letterlock.accounts.addresses import is_local_part_reserved
from letterlock.accounts.models import Account
from letterlock.context import get_settings
from letterlock.database import db

# Mailboxes that RFC 2142, certificate authorities or readers would take for the operator's. Compared without dots.
ROLE_NAMES = frozenset(
    "abuse admin administrator billing bounce bounces dmarc help hostmaster info legal letterlock mailerdaemon marketing "  # noqa: SIM905
    "noc noreply postmaster privacy root sales security support system webmaster www".split()
)


def normalize_username(entered_username: str) -> str:
    """Accept capitals, surrounding whitespace and the whole address."""
    return entered_username.strip().lower().removesuffix(f"@{get_settings().mail_domain}")


def is_username_available(username: str) -> bool:
    if username.replace(".", "") in ROLE_NAMES:
        return False
    is_in_use = db.session.scalar(select(exists().where(Account.username == username)))
    return not is_in_use and not is_local_part_reserved(username)
