"""Outbound content that waits for the relay. It is kept out of PostgreSQL, whose write-ahead log would retain it."""

from io import BytesIO
from uuid import UUID

from letterlock.context import get_services
from letterlock.crypto.records import build_context, open_record, seal_record
from letterlock.gateway.outbound_content import OutboundContent
from letterlock.server_keys import derive_server_key

PURPOSE = "outbound-spool"


def write_spool(outbound_id: UUID, content: OutboundContent) -> None:
    record = seal_record(derive_server_key(PURPOSE), build_context(PURPOSE, outbound_id), content.model_dump_json().encode())
    get_services().object_store.put(_build_object_key(outbound_id), BytesIO(record))


def read_spool(outbound_id: UUID) -> OutboundContent:
    with get_services().object_store.open(_build_object_key(outbound_id)) as stream:
        content_json = open_record(derive_server_key(PURPOSE), build_context(PURPOSE, outbound_id), stream.read())
    return OutboundContent.model_validate_json(content_json)


def delete_spool(outbound_id: UUID) -> None:
    get_services().object_store.delete(_build_object_key(outbound_id))


def _build_object_key(outbound_id: UUID) -> str:
    return f"spool/{outbound_id}"
