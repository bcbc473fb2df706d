from datetime import timedelta

from letterlock.chat import events, routes, tasks
from letterlock.chat.conversation_entities import CONVERSATION_ENTITY_TYPE, load_conversation_entities
from letterlock.chat.conversation_schemas import ConversationEntity
from letterlock.chat.message_schemas import CaptureNoticeEntity, ChatMessageEntity, ReactionEntity, ReceiptEntity
from letterlock.chat.payloads import MESSAGE_ENTITY_TYPE, load_message_entities
from letterlock.chat.protected_content import CAPTURE_NOTICE_ENTITY_TYPE, load_capture_notice_entities
from letterlock.chat.purge import purge_chat_account
from letterlock.chat.reactions import REACTION_ENTITY_TYPE, load_reaction_entities
from letterlock.chat.receipts import RECEIPT_ENTITY_TYPE, load_receipt_entities
from letterlock.feature import Feature, SyncEntity

feature = Feature(
    blueprint=routes.blueprint,
    public_endpoints=(routes.show_invite_page,),
    socket_events=events.SOCKET_EVENTS,
    server_events=events.SERVER_EVENTS,
    sync_entities=(
        SyncEntity(CONVERSATION_ENTITY_TYPE, ConversationEntity, load_conversation_entities),
        SyncEntity(MESSAGE_ENTITY_TYPE, ChatMessageEntity, load_message_entities),
        SyncEntity(RECEIPT_ENTITY_TYPE, ReceiptEntity, load_receipt_entities),
        SyncEntity(REACTION_ENTITY_TYPE, ReactionEntity, load_reaction_entities),
        SyncEntity(CAPTURE_NOTICE_ENTITY_TYPE, CaptureNoticeEntity, load_capture_notice_entities),
    ),
    periodic_tasks={tasks.delete_expired_payloads: timedelta(seconds=30)},
    purge_account=purge_chat_account,
)
