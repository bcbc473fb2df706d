import { AppError } from '~/global/errors';
import { getChatTimer } from '~/global/media/timers';

import { getChats } from './chatList';
import { getMessage } from './messages';
import { canForward, canRespondIn } from './permissions';
import { isSearchable, matchesName } from './search';
import { sendMessage } from './sending';

/** Returns the chats that the user can send to and whose name contains `searchText`, in the order of the chat list. */
export async function listForwardTargets(session, searchText) {
    const chats = await getChats(session);
    return chats.filter(chat => canRespondIn(chat) && isSearchable(chat) && matchesName(chat, searchText));
}

/** Sends the current text of `messageId` to `conversationId` as a new message, with that chat's timer. Resolves to its id. */
export async function forwardMessage(session, messageId, conversationId) {
    const message = await getMessage(session, messageId);
    if (!message || !canForward(message)) {
        throw new AppError('chat_message_unforwardable', `Message ${messageId} is missing, timed or not readable text`);
    }
    const expiresAfterSec = await getChatTimer(session, conversationId);
    return sendMessage(session, { conversationId, text: message.text, expiresAfterSec });
}
