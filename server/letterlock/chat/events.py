"""The Socket.IO events of the messenger. Every event from the app can be repeated without a second effect."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from letterlock.accounts.authentication import get_caller
from letterlock.chat import message_schemas as schemas
from letterlock.chat.conversation_entities import MEMBER_CHANGED_EVENT
from letterlock.chat.messages import delete_message, edit_message
from letterlock.chat.protected_content import report_capture
from letterlock.chat.reactions import REACTION_EVENT, set_reaction
from letterlock.chat.receipts import RECEIPT_EVENTS, record_deliveries, record_reads
from letterlock.chat.sending import NEW_MESSAGE_EVENT, TYPING_EVENT, relay_typing, send_message
from letterlock.feature import SocketEvent
from letterlock.schemas import Schema
from letterlock.sync.schemas import ChangeEvent


def _bind_caller(operation: Callable[[UUID, Any], Schema | None]) -> Callable[[Any], Schema | None]:
    return lambda payload: operation(get_caller().account_id, payload)


SOCKET_EVENTS = (
    SocketEvent("message:send", schemas.SendMessageRequest, _bind_caller(send_message), schemas.SendMessageResult),
    SocketEvent("message:edit", schemas.EditMessageRequest, _bind_caller(edit_message)),
    SocketEvent("message:delete", schemas.DeleteMessageRequest, _bind_caller(delete_message)),
    SocketEvent("receipt:delivered", schemas.DeliveryReceiptRequest, _bind_caller(record_deliveries)),
    SocketEvent("receipt:read", schemas.ReadReceiptRequest, _bind_caller(record_reads)),
    SocketEvent("reaction:add", schemas.ReactionRequest, _bind_caller(set_reaction)),
    SocketEvent("capture:report", schemas.CaptureReport, _bind_caller(report_capture)),
    SocketEvent("typing:changed", schemas.TypingRequest, _bind_caller(relay_typing)),
)

SERVER_EVENTS: dict[str, type[Schema]] = {
    **dict.fromkeys([NEW_MESSAGE_EVENT, *RECEIPT_EVENTS.values(), REACTION_EVENT, MEMBER_CHANGED_EVENT], ChangeEvent),
    TYPING_EVENT: schemas.TypingEvent,
}
