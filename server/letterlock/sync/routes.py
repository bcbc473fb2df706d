from apiflask import APIBlueprint

from letterlock.accounts.authentication import get_caller
from letterlock.sync import service
from letterlock.sync.schemas import SyncPage, SyncQuery

blueprint = APIBlueprint("sync", __name__)


@blueprint.get("/sync")
@blueprint.input(SyncQuery, location="query", arg_name="query")
@blueprint.output(SyncPage)
def get_sync_page(query: SyncQuery) -> SyncPage:
    """Return the entities that changed after `cursor`, oldest change first."""
    return service.get_sync_page(get_caller().account_id, query.cursor)
