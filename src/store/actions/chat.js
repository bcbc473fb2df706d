import * as chatList from '~/global/chat/chatList';
import * as deletion from '~/global/chat/deletion';
import * as draftEditor from '~/global/chat/draftEditor';
import * as edits from '~/global/chat/edits';
import * as forwarding from '~/global/chat/forwarding';
import * as lock from '~/global/chat/lock';
import * as reactions from '~/global/chat/reactions';
import * as receipts from '~/global/chat/receipts';
import * as requests from '~/global/chat/requests';
import * as sending from '~/global/chat/sending';
import * as timeline from '~/global/chat/timeline';
import * as typing from '~/global/chat/typing';
import { createSessionThunk } from '~/store/createSessionThunk';

export const sendMessage = createSessionThunk(sending.sendMessage);
export const forwardMessage = createSessionThunk(forwarding.forwardMessage);
export const editMessage = createSessionThunk(edits.editMessage);
export const deleteMessage = createSessionThunk(deletion.deleteMessage);
export const setReaction = createSessionThunk(reactions.setReaction);
export const markMessagesRead = createSessionThunk(receipts.markMessagesRead);

export const openDirectChat = createSessionThunk(requests.openDirectChat);
export const acceptChatRequest = createSessionThunk(requests.acceptChatRequest);
export const declineChatRequest = createSessionThunk(requests.declineChatRequest);
export const deleteChat = createSessionThunk(deletion.deleteChat);
export const setChatPinned = createSessionThunk(chatList.setChatPinned);
export const createChatDraftEditor = createSessionThunk(draftEditor.createChatDraftEditor);
export const reportTyping = createSessionThunk(typing.reportTyping);
export const getLastPosition = createSessionThunk(timeline.getLastPosition);

export const unlockChats = createSessionThunk(lock.unlockChats);
export const setChatLockEnabled = createSessionThunk(lock.setChatLockEnabled);
