import { screen, waitFor } from '@testing-library/react-native';

import { drawSamplePhoto } from '../../dev/fakes/sampleMedia';
import { createDirectChat, listSentMessages, signUpContacts } from '../support/chat';
import { openChat } from '../support/chatScreens';
import { signInDevice } from '../support/devices';
import { pressButton } from '../support/interactions';
import { backdateUploads } from '../support/media';
import { renderApp } from '../support/renderApp';

test('a photo that another device fetches after 24 hours shows "Media expired"', async () => {
    const [sender, recipient] = await signUpContacts('Robin', 'Mara');
    const conversationId = await createDirectChat(sender, recipient);
    const bytes = await drawSamplePhoto({ width: 48, height: 36 });
    sender.services.filePickers.queueSelection([{ fileName: 'ridge.jpg', contentType: 'image/jpeg', bytes }]);
    const user = await renderApp(sender);
    await openChat(user, 'Mara');
    await pressButton(user, 'Attach');
    await pressButton(user, /^Photos/);
    await pressButton(user, 'Send photo');
    await waitFor(async () => expect(await listSentMessages(recipient, conversationId)).toHaveLength(2));
    await screen.unmount();

    await backdateUploads(sender);
    await openChat(await renderApp(await signInDevice(recipient)), 'Robin');

    expect(await screen.findByText('Media expired')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Photo 1 of 1' })).not.toBeOnTheScreen();
});
