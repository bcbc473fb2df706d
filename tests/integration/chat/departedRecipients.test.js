import { getMessage } from '~/global/chat/messages';
import { markMessagesRead } from '~/global/chat/receipts';
import { leaveGroup } from '~/global/groups/groups';

import { sendText, signUpContacts, synchronizeChats } from '../../support/chat';
import { signInDevice } from '../../support/devices';
import { createTestGroup } from '../../support/groups';

let sender;
let firstRecipient;
let secondRecipient;
let conversationId;
let messageId;

beforeEach(async () => {
    [sender, firstRecipient, secondRecipient] = await signUpContacts('Robin', 'Mara', 'Jonas');
    conversationId = await createTestGroup(sender, firstRecipient, secondRecipient);
    messageId = await sendText(sender, conversationId, 'Who walks on Saturday?');
    await synchronizeChats(firstRecipient, secondRecipient, sender);
});

async function readMessage(device) {
    await markMessagesRead(device.session, { conversationId });
    await synchronizeChats(device, sender);
}

async function removeRecipients() {
    await leaveGroup(secondRecipient.session, conversationId);
    await leaveGroup(firstRecipient.session, conversationId);
    await synchronizeChats(sender);
}

async function getDeliveryState(device) {
    return (await getMessage(device.session, messageId)).deliveryState;
}

test('a read message stays read after every recipient has left', async () => {
    await readMessage(firstRecipient);
    await readMessage(secondRecipient);

    await removeRecipients();

    expect(await getDeliveryState(sender)).toBe('read');
});

test('an unread message stays delivered after every recipient has left', async () => {
    await removeRecipients();

    expect(await getDeliveryState(sender)).toBe('delivered');
});

test('a message that the last remaining recipient has read stays read after that recipient has left', async () => {
    await readMessage(firstRecipient);

    await removeRecipients();

    expect(await getDeliveryState(sender)).toBe('read');
});

test("one recipient's read does not mark the message as read on a new device of a sender who has left", async () => {
    await readMessage(firstRecipient);

    await leaveGroup(sender.session, conversationId);

    expect(await getDeliveryState(await signInDevice(sender))).not.toBe('read');
});
