from uuid import UUID

from apiflask import APIBlueprint

from letterlock.accounts.authentication import get_caller
from letterlock.records import service
from letterlock.records.schemas import PutRecordRequest, RecordEntity

blueprint = APIBlueprint("records", __name__)


@blueprint.put("/records/<uuid:record_id>")
@blueprint.input(PutRecordRequest, arg_name="body")
@blueprint.output(RecordEntity)
def put_record(record_id: UUID, body: PutRecordRequest) -> RecordEntity:
    """Create or replace a record. The last write wins."""
    return service.put_record(get_caller().account_id, record_id, body)
