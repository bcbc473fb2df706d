import { runBackgroundSync } from '~/store/backgroundSync';

import { createDirectChat, sendText, signUpContacts } from '../../support/chat';

test('the background task sends a queued message although the fetch ends before the socket connects', async () => {
    const [sender, recipient] = await signUpContacts('Robin', 'Mara');
    const conversationId = await createDirectChat(sender, recipient);
    sender.goOffline();
    const messageId = await sendText(sender, conversationId, 'Queued');
    jest.spyOn(sender.session.sync, 'fetchChanges').mockResolvedValue();
    sender.network.restore();
    sender.services.networkMonitor.setOnline(true);

    await runBackgroundSync(sender.services);

    expect(sender.session.outbox.getEntry(messageId)).toBeNull();
});
