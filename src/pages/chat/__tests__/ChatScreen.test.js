import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import MessageBubble from '~/components/chat/MessageBubble';
import { markMessagesRead } from '~/global/chat/receipts';
import { reportTyping } from '~/global/chat/typing';
import { getPerson } from '~/global/contacts/people';
import { updatePrivacySettings } from '~/global/contacts/privacy';
import { acceptKeyChange, lookUpKeys } from '~/global/trust/keyPins';

import { createDirectChat, listSentTexts, sendText, signUpContacts, synchronizeChats } from '../../../../tests/support/chat';
import { signInDevice } from '../../../../tests/support/devices';
import { createTestGroup, GROUP_NAME, replaceServerKeys, signUpDevices } from '../../../../tests/support/groups';
import { pressButton, pressTab } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';

// The real component, wrapped to count its renders.
jest.mock('~/components/chat/MessageBubble', () => jest.fn(jest.requireActual('~/components/chat/MessageBubble').default));

async function openChatsTab(device) {
    const user = await renderApp(device);
    await pressTab(user, 'Chats');
    return user;
}

async function openOnlyChat(device, previewPattern) {
    const user = await openChatsTab(device);
    await user.press(await screen.findByText(previewPattern));
    await screen.findByText('End-to-end encrypted');
    return user;
}

describe('between contacts', () => {
    let robin;
    let mara;
    let conversationId;

    beforeEach(async () => {
        [robin, mara] = await signUpContacts('Robin Vale', 'Mara Okafor');
        conversationId = await createDirectChat(mara, robin, 'Dinner on Friday?');
        await markMessagesRead(robin.session, { conversationId });
        await synchronizeChats(robin, mara);
    });

    // The test can start before midnight and reach the chat after it.
    function waitForTimeline() {
        return screen.findAllByRole('heading', { name: /^(Today|Yesterday)$/ });
    }

    test('typing on either side renders no bubble again', async () => {
        const user = await openOnlyChat(robin, /Dinner/);
        await waitForTimeline();
        MessageBubble.mockClear();

        await user.type(screen.getByLabelText('Message'), 'Yes');
        await reportTyping(mara.session, conversationId, true);
        await screen.findAllByText('typing…');

        expect(MessageBubble).not.toHaveBeenCalled();
    });

    test('a receipt renders only its own bubble again', async () => {
        const messageId = await sendText(robin, conversationId, 'Friday works');
        await synchronizeChats(robin, mara);
        await openOnlyChat(robin, /Friday works/);
        await waitForTimeline();
        MessageBubble.mockClear();

        await markMessagesRead(mara.session, { conversationId });
        await screen.findAllByLabelText('Read');

        expect(MessageBubble.mock.calls.map(([{ item }]) => item.key)).toEqual([messageId]);
    });

    test('a link to another site with /join/ in its path is not taken for an invite', async () => {
        await sendText(mara, conversationId, 'https://meet.example.org/join/1234');
        await synchronizeChats(robin);
        const user = await openOnlyChat(robin, /meet\.example/);

        await user.press(await screen.findByRole('link', { name: /meet\.example/ }));

        expect(await screen.findByRole('button', { name: 'Open link' })).toBeOnTheScreen();
    });

    async function openMessageMenu(text) {
        await waitForTimeline();
        await fireEvent((await screen.findAllByText(text)).at(-1), 'longPress');
        await screen.findByRole('button', { name: 'Details' });
    }

    test('Forward sends the text to the selected chat', async () => {
        const groupId = await createTestGroup(robin, mara);
        const user = await openOnlyChat(robin, /Dinner/);
        await openMessageMenu('Dinner on Friday?');

        await pressButton(user, 'Forward');
        await user.press(await screen.findByRole('radio', { name: GROUP_NAME }));
        await pressButton(user, 'Send');

        await screen.findByText('2 members · Encrypted');
        await synchronizeChats(robin, mara);
        expect(await listSentTexts(mara, groupId)).toEqual(['Dinner on Friday?']);
    });

    test('the menu of a timed message has no Forward', async () => {
        await sendText(mara, conversationId, 'Gate code 4821', { expiresAfterSec: 3600 });
        await synchronizeChats(robin);
        await openOnlyChat(robin, 'Disappearing message');

        await openMessageMenu('Gate code 4821');

        expect(screen.queryByRole('button', { name: 'Forward' })).toBeNull();
    });

    describe('a message that a key change holds', () => {
        let user;

        beforeEach(async () => {
            await replaceServerKeys(mara);
            await lookUpKeys(robin.session, [mara.address]);
            await sendText(robin, conversationId, 'Is that you?');
            user = await openOnlyChat(robin, /Is that you/);
        });

        test('Review opens the safety number, and confirming it sends the message', async () => {
            await pressButton(user, 'Review');
            await pressButton(user, 'Mark as verified');

            await waitFor(async () => expect(await listSentTexts(robin, conversationId)).toContain('Is that you?'));
        });

        test('Retry sends it after another device has accepted the change', async () => {
            const tablet = await signInDevice(robin);
            await lookUpKeys(tablet.session, [mara.address]);
            await acceptKeyChange(tablet.session, mara.address);
            await synchronizeChats(tablet, robin);

            await pressButton(user, 'Retry');

            await waitFor(async () => expect(await listSentTexts(robin, conversationId)).toContain('Is that you?'));
        });
    });

    async function openLockedChatsTab() {
        await updatePrivacySettings(robin.session, { biometricLock: true });
        robin.services.biometrics.setResult(false);
        const user = await openChatsTab(robin);
        await screen.findByText('Chats are locked');
        return user;
    }

    test('a locked messenger renders no chat', async () => {
        await openLockedChatsTab();

        expect(screen.queryByText(/Dinner|Mara/, { includeHiddenElements: true })).toBeNull();
    });

    test('Unlock shows the chats with screen capture blocked', async () => {
        const user = await openLockedChatsTab();
        robin.services.biometrics.setResult(true);

        await pressButton(user, 'Unlock');
        await screen.findByText('Dinner on Friday?');

        expect(robin.services.screenCapture.isBlocked()).toBe(true);
    });

    test('full storage replaces the composer with a link to the plans', async () => {
        await robin.session.cache.update('account', account => ({ ...account, usedBytes: account.quotaBytes }));

        await openOnlyChat(robin, /Dinner/);

        expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
        expect(screen.queryByLabelText('Message')).toBeNull();
    });
});

describe('a message request', () => {
    let robin;
    let stranger;
    let user;

    beforeEach(async () => {
        [robin, stranger] = await signUpDevices(2);
        await createDirectChat(stranger, robin, 'Room for one more?');
        user = await openChatsTab(robin);
        await pressButton(user, '1 message request');
    });

    test('Accept shows the composer', async () => {
        await pressButton(user, 'Accept');

        expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
    });

    test('Block blocks the sender and removes the request', async () => {
        await pressButton(user, 'Block');
        await screen.findByText(`Block ${stranger.username}?`);
        await user.press(screen.getAllByRole('button', { name: 'Block' }).at(-1));

        await screen.findByRole('button', { name: 'New chat' });
        await waitFor(() => expect(screen.queryByText('1 message request')).toBeNull());
        expect((await getPerson(robin.session, stranger.address)).isBlocked).toBe(true);
    });
});
