import { sendMail } from '~/global/compose/sending';
import { updateMail } from '~/global/mail/actions';
import { setVisibleRoute } from '~/global/notifications/presentation';
import { setPreference } from '~/global/records/preferences';
import { runBackgroundSync } from '~/store/backgroundSync';

import { createDirectChat, sendText, signUpContacts, synchronizeChats } from '../../support/chat';
import { signInDevice } from '../../support/devices';
import { readChat } from '../../support/media';
import { waitUntil } from '../../support/waitUntil';

let sender;
let recipient;
let conversationId;
let notifications;
beforeAll(async () => {
    [sender, recipient] = await signUpContacts('Robin', 'Mara');
    conversationId = await createDirectChat(sender, recipient);
    ({ notifications } = recipient.services);
    notifications.setPermission('granted');
    await setPreference(recipient.session, 'notificationContent', 'preview');
});
beforeEach(async () => {
    recipient.services.appState.setState('active');
    await readChat(recipient, conversationId);
    await recipient.waitUntilConnected();
    await notifications.dismissAll();
    setVisibleRoute(recipient.session, { name: 'Settings' });
});

const waitForNotification = () => waitUntil(() => notifications.getPresented()[0]);
const waitForDismissal = () => waitUntil(() => notifications.getPresented().length === 0);

function sendTestMail() {
    return sendMail(sender.session, { to: [{ address: recipient.address }], subject: 'Lease', text: 'Signed today' });
}

test('a live chat message raises a notification on another screen', async () => {
    await sendText(sender, conversationId, 'On my way');

    expect(await waitForNotification()).toMatchObject({ title: 'Robin', body: 'On my way', data: { conversationId } });
});

test('a message in the open chat raises no notification', async () => {
    setVisibleRoute(recipient.session, { name: 'Chat', params: { conversationId } });

    await sendText(sender, conversationId, 'On my way');
    await synchronizeChats(recipient);
    await recipient.session.notifications.updateTask.run();

    expect(notifications.getPresented()).toEqual([]);
});

test('background sync has shown the notification when it returns', async () => {
    await recipient.session.close();
    recipient.services.appState.setState('background');
    await sendText(sender, conversationId, 'Are you there?');

    await runBackgroundSync(recipient.services);

    expect(notifications.getPresented()).toMatchObject([{ body: 'Are you there?' }]);
});

test('reading on another device clears the notification', async () => {
    const secondDevice = await signInDevice(recipient);
    await sendText(sender, conversationId, 'On my way');
    await waitForNotification();

    await readChat(secondDevice, conversationId);

    await expect(waitForDismissal()).resolves.toBe(true);
});

test('the notification of new mail has its subject and preview', async () => {
    await sendTestMail();

    expect(await waitForNotification()).toMatchObject({ body: 'Lease\nSigned today', channel: { id: 'mail' } });
});

test('reading a mail clears its notification', async () => {
    await sendTestMail();
    const { data } = await waitForNotification();

    await updateMail(recipient.session, [data.mailId], { read: true });

    await expect(waitForDismissal()).resolves.toBe(true);
});
