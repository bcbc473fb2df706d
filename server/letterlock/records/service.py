from uuid import UUID

from sqlalchemy import func, select

from letterlock.accounts.locking import lock_account
from letterlock.database import db, transaction
from letterlock.errors import ConflictError
from letterlock.records.models import Record
from letterlock.records.schemas import PutRecordRequest, RecordEntity
from letterlock.sync.change_log import Change, record_changes

RECORD_ENTITY_TYPE = "record"
MAX_RECORD_COUNT = 20_000


class RecordLimitReachedError(ConflictError):
    code = "record_limit_reached"
    message = f"An account can store at most {MAX_RECORD_COUNT} records."


def put_record(account_id: UUID, record_id: UUID, request: PutRecordRequest) -> RecordEntity:
    with transaction():
        lock_account(account_id)
        record = db.session.get(Record, (account_id, record_id))
        if record and request.create_only:
            return RecordEntity.model_validate(record)
        record = record or _add_record(account_id, record_id)
        record.purpose = request.purpose
        record.enc_content = request.enc_content
        entity = RecordEntity.model_validate(record)
        record_changes([Change(account_id, RECORD_ENTITY_TYPE, record_id, entity)])
    return entity


def load_record_entities(account_id: UUID, record_ids: list[UUID]) -> dict[UUID, RecordEntity]:
    records = db.session.scalars(select(Record).where(Record.account_id == account_id, Record.id.in_(record_ids)))
    return {record.id: RecordEntity.model_validate(record) for record in records}


def _add_record(account_id: UUID, record_id: UUID) -> Record:
    record_count = db.session.execute(select(func.count()).where(Record.account_id == account_id)).scalar_one()
    if record_count >= MAX_RECORD_COUNT:
        raise RecordLimitReachedError
    record = Record(account_id=account_id, id=record_id)
    db.session.add(record)
    return record
