import { PERSON_TOPICS } from '~/global/contacts/people';

export const CONVERSATION_TOPIC = 'conversations';
export const FORMER_GROUP_NAME_TOPIC = 'former-group-name';
export const MUTE_TOPIC = 'chat-muted';

/** Every topic that can change the result of `getConversation` or `getConversations`. */
export const CONVERSATION_TOPICS = [CONVERSATION_TOPIC, FORMER_GROUP_NAME_TOPIC, MUTE_TOPIC, ...PERSON_TOPICS];
