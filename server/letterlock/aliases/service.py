import secrets
from uuid import UUID

from sqlalchemy import func, select

from letterlock.accounts.addresses import build_address, is_local_part_reserved, reserve_local_part
from letterlock.accounts.locking import lock_account
from letterlock.accounts.models import Account, Plan
from letterlock.accounts.plans import get_plan, require_active_plan
from letterlock.aliases.changes import ALIAS_ENTITY_TYPE, build_alias_change, build_alias_entity, get_alias_state
from letterlock.aliases.errors import AliasLimitReachedError
from letterlock.aliases.models import Alias
from letterlock.aliases.schemas import AliasEntity, AliasList, CreateAliasRequest, UpdateAliasRequest
from letterlock.database import db, transaction
from letterlock.errors import EntityDeletedError, NotFoundError
from letterlock.sync.change_log import Change, is_entity_logged, record_changes

TRIAL_ALIAS_LIMIT = 10
PAID_ALIAS_LIMIT = 50

# No vowels, so that an address spells no word, and none of the characters that are confused when read aloud or retyped.
LOCAL_PART_ALPHABET = "bcdfghjkmnpqrstvwxz23456789"
LOCAL_PART_GROUP_LENGTH = 5


def list_aliases(account_id: UUID) -> AliasList:
    aliases = db.session.scalars(select(Alias).where(Alias.account_id == account_id).order_by(Alias.created_at.desc())).all()
    limit = _get_alias_limit(db.session.get_one(Account, account_id))
    return AliasList(items=[build_alias_entity(alias) for alias in aliases], limit=limit)


def create_alias(account_id: UUID, request: CreateAliasRequest) -> AliasEntity:
    with transaction():
        account = lock_account(account_id)
        if existing_alias := _find_alias(account_id, request.id):
            return build_alias_entity(existing_alias)
        if is_entity_logged(account_id, ALIAS_ENTITY_TYPE, request.id):
            raise EntityDeletedError
        require_active_plan(account)
        _check_alias_limit(account)

        alias = Alias(account_id=account_id, address=_issue_address(), **request.model_dump(by_alias=False))
        db.session.add(alias)
        db.session.flush()
        record_changes([build_alias_change(alias)])
    return build_alias_entity(alias)


def update_alias(account_id: UUID, alias_id: UUID, request: UpdateAliasRequest) -> AliasEntity:
    with transaction():
        lock_account(account_id)
        alias = _find_alias(account_id, alias_id)
        if alias is None:
            raise NotFoundError
        # Storing the effective state keeps an alias disabled when its ended timer is replaced or cleared.
        alias.state = request.state or get_alias_state(alias)
        if request.state or "disables_at" in request.model_fields_set:
            alias.disables_at = request.disables_at
        if "enc_label" in request.model_fields_set:
            alias.enc_label = request.enc_label
        record_changes([build_alias_change(alias)])
    return build_alias_entity(alias)


def delete_alias(account_id: UUID, alias_id: UUID) -> None:
    with transaction():
        lock_account(account_id)
        if alias := _find_alias(account_id, alias_id):
            db.session.delete(alias)
            record_changes([Change(account_id, ALIAS_ENTITY_TYPE, alias_id, None)])


def _find_alias(account_id: UUID, alias_id: UUID) -> Alias | None:
    return db.session.scalar(select(Alias).where(Alias.account_id == account_id, Alias.id == alias_id))


def _get_alias_limit(account: Account) -> int:
    return PAID_ALIAS_LIMIT if get_plan(account) is Plan.PAID else TRIAL_ALIAS_LIMIT


def _check_alias_limit(locked_account: Account) -> None:
    alias_count = db.session.execute(select(func.count()).where(Alias.account_id == locked_account.id)).scalar_one()
    limit = _get_alias_limit(locked_account)
    if alias_count >= limit:
        raise AliasLimitReachedError(details={"limit": limit})


def _issue_address() -> str:
    """Return an address that was never issued before, and reserve it permanently."""
    local_part = generate_local_part()
    while is_local_part_reserved(local_part):
        local_part = generate_local_part()
    reserve_local_part(local_part, expires_at=None)
    return build_address(local_part)


def generate_local_part() -> str:
    """The hyphen is outside the username alphabet, so an alias can never collide with a username."""
    return "-".join("".join(secrets.choice(LOCAL_PART_ALPHABET) for _ in range(LOCAL_PART_GROUP_LENGTH)) for _ in range(2))
