from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from letterlock.accounts.authentication import get_caller
from letterlock.aliases import service
from letterlock.aliases.schemas import AliasEntity, AliasList, CreateAliasRequest, UpdateAliasRequest
from letterlock.rate_limits import limit_by_account

blueprint = APIBlueprint("aliases", __name__)


@blueprint.get("/aliases")
@blueprint.output(AliasList)
def list_aliases() -> AliasList:
    return service.list_aliases(get_caller().account_id)


@blueprint.post("/aliases")
@limit_by_account(lambda settings: settings.rate_limit_create_alias)
@blueprint.input(CreateAliasRequest, arg_name="body")
@blueprint.output(AliasEntity)
def create_alias(body: CreateAliasRequest) -> AliasEntity:
    """Create an alias with a random address."""
    return service.create_alias(get_caller().account_id, body)


@blueprint.patch("/aliases/<uuid:alias_id>")
@blueprint.input(UpdateAliasRequest, arg_name="body")
@blueprint.output(AliasEntity)
def update_alias(alias_id: UUID, body: UpdateAliasRequest) -> AliasEntity:
    return service.update_alias(get_caller().account_id, alias_id, body)


@blueprint.delete("/aliases/<uuid:alias_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_alias(alias_id: UUID) -> None:
    """Delete an alias. Its mail stays, and its address is never issued again."""
    service.delete_alias(get_caller().account_id, alias_id)
