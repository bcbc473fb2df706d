"""The alias as a synced entity."""

from uuid import UUID

from sqlalchemy import select

from letterlock.aliases.models import Alias, AliasState
from letterlock.aliases.schemas import AliasEntity
from letterlock.clock import get_current_time
from letterlock.database import db
from letterlock.sync.change_log import Change

ALIAS_ENTITY_TYPE = "alias"


def get_alias_state(alias: Alias) -> AliasState:
    has_timer_ended = alias.disables_at is not None and alias.disables_at <= get_current_time()
    return AliasState.DISABLED if has_timer_ended else alias.state


def build_alias_entity(alias: Alias) -> AliasEntity:
    return AliasEntity.model_validate(alias).model_copy(update={"state": get_alias_state(alias)})


def build_alias_change(alias: Alias) -> Change:
    return Change(alias.account_id, ALIAS_ENTITY_TYPE, alias.id, build_alias_entity(alias))


def load_alias_entities(account_id: UUID, alias_ids: list[UUID]) -> dict[UUID, AliasEntity]:
    aliases = db.session.scalars(select(Alias).where(Alias.account_id == account_id, Alias.id.in_(alias_ids)))
    return {alias.id: build_alias_entity(alias) for alias in aliases}
