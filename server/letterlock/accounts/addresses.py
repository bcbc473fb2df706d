"""Maps addresses of the mail domain to the accounts and aliases behind them."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Executable, Text, any_, bindparam, exists, null, or_, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY, insert

from letterlock.accounts.models import Account, ReservedLocalPart
from letterlock.accounts.plans import PLAN_COLUMNS, has_capacity
from letterlock.aliases.models import Alias, AliasState
from letterlock.clock import get_current_time
from letterlock.context import get_settings
from letterlock.database import db
from letterlock.server_keys import compute_keyed_hash

OPERATOR_LOCAL_PARTS = ("postmaster", "abuse")

OWNER_COLUMNS = (
    Account.id.label("account_id"),
    Account.username,
    Account.public_key.label("account_public_key"),
    *PLAN_COLUMNS,
)

SELECT_MAILBOXES: Executable = union_all(
    select(
        Alias.id.label("alias_id"),
        Alias.address.label("alias_address"),
        Alias.public_key,
        Alias.signing_public_key,
        *OWNER_COLUMNS,
    )
    .join_from(Alias, Account)
    .where(
        Alias.address == any_(bindparam("addresses", type_=ARRAY(Text))),
        Alias.state == AliasState.ACTIVE,
        or_(Alias.disables_at.is_(None), Alias.disables_at > bindparam("now")),
        Account.disabled_at.is_(None),
    ),
    select(null(), null(), Account.public_key, Account.signing_public_key, *OWNER_COLUMNS).where(
        Account.username == any_(bindparam("usernames", type_=ARRAY(Text))), Account.disabled_at.is_(None)
    ),
)


@dataclass(frozen=True)
class Mailbox:
    """A main address or an active alias."""

    account_id: UUID
    alias_id: UUID | None
    # Lower case, without a +tag.
    address: str
    # The keys of this address. An alias has its own, so that they do not reveal its owner.
    public_key: bytes
    signing_public_key: bytes
    # Inbound external mail is wrapped to this key, for an alias too.
    account_public_key: bytes
    has_capacity: bool


def build_address(local_part: str) -> str:
    return f"{local_part}@{get_settings().mail_domain}"


def is_internal_address(address: str) -> bool:
    return address.lower().endswith(f"@{get_settings().mail_domain}")


def resolve_addresses(addresses: Iterable[str]) -> dict[str, Mailbox]:
    """Return mailboxes by the address as given. External, unknown and disabled addresses are omitted."""
    local_parts = {address: _resolve_local_part(address) for address in addresses if is_internal_address(address)}
    if not local_parts:
        return {}
    mailboxes = _load_mailboxes(list(local_parts.values()))
    return {address: mailboxes[local_part] for address, local_part in local_parts.items() if local_part in mailboxes}


def reserve_local_part(local_part: str, expires_at: datetime | None) -> None:
    """Keep `local_part` from being issued until `expires_at`, or permanently if that is None."""
    db.session.execute(
        insert(ReservedLocalPart)
        .values(local_part_hash=_hash_local_part(local_part), expires_at=expires_at)
        .on_conflict_do_update(index_elements=[ReservedLocalPart.local_part_hash], set_={"expires_at": expires_at})
    )


def is_local_part_reserved(local_part: str) -> bool:
    reservation_exists = exists().where(
        ReservedLocalPart.local_part_hash == _hash_local_part(local_part),
        or_(ReservedLocalPart.expires_at.is_(None), ReservedLocalPart.expires_at > get_current_time()),
    )
    return bool(db.session.scalar(select(reservation_exists)))


def _load_mailboxes(local_parts: list[str]) -> dict[str, Mailbox]:
    parameters = {"usernames": local_parts, "addresses": list(map(build_address, local_parts)), "now": get_current_time()}
    mailboxes = [
        Mailbox(
            account_id=row.account_id,
            alias_id=row.alias_id,
            address=row.alias_address or build_address(row.username),
            public_key=row.public_key,
            signing_public_key=row.signing_public_key,
            account_public_key=row.account_public_key,
            has_capacity=has_capacity(row),
        )
        for row in db.session.connection().execute(SELECT_MAILBOXES, parameters).all()
    ]
    return {_extract_local_part(mailbox.address): mailbox for mailbox in mailboxes}


def _resolve_local_part(address: str) -> str:
    """Return the local part of the mailbox that receives mail for `address`."""
    local_part = _extract_local_part(address)
    operator_username = get_settings().postmaster_username
    return operator_username.lower() if operator_username and local_part in OPERATOR_LOCAL_PARTS else local_part


def _extract_local_part(address: str) -> str:
    """Return the lower-case local part of `address`, without its +tag."""
    return address.lower().rpartition("@")[0].partition("+")[0]


def _hash_local_part(local_part: str) -> bytes:
    return compute_keyed_hash("reserved-local-part", local_part)
