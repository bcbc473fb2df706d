import { iterateMessages } from '~/global/chat/messages';
import { sendMessage } from '~/global/chat/sending';
import { saveContact } from '~/global/contacts/contacts';
import { startDirectChat } from '~/global/conversations/conversations';

import { synchronizeDevices } from './devices';
import { signUpDevices } from './groups';

/** Signs up one account per name. Each has the others as contacts, so no chat between them is a request. */
export async function signUpContacts(...names) {
    const devices = await signUpDevices(names.length);
    for (const owner of devices) {
        for (const [index, { address }] of devices.entries()) {
            if (address !== owner.address) {
                await saveContact(owner.session, { address, name: names[index] });
            }
        }
    }
    await synchronizeDevices(...devices);
    return devices;
}

/** Synchronizes twice, so that the receipts which the first round causes arrive too. */
export async function synchronizeChats(...devices) {
    await synchronizeDevices(...devices);
    await synchronizeDevices(...devices);
}

/** Sends `text`, waits for the attempt to end, and returns the message's id. */
export async function sendText({ session }, conversationId, text, fields) {
    const messageId = await sendMessage(session, { conversationId, text, ...fields });
    await session.outbox.flush();
    return messageId;
}

/** Starts a direct chat with a first message from `sender`, and returns the conversation's id. */
export async function createDirectChat(sender, recipient, text = 'Hello') {
    const conversationId = await startDirectChat(sender.session, recipient.address);
    await sendText(sender, conversationId, text);
    await synchronizeChats(sender, recipient);
    return conversationId;
}

export async function listSentMessages({ session }, conversationId) {
    const messages = [];
    for await (const message of iterateMessages(session, conversationId)) {
        messages.push(message);
    }
    return messages;
}

export async function listSentTexts(device, conversationId) {
    return (await listSentMessages(device, conversationId)).map(message => message.text);
}
