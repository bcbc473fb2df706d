import { readFile } from 'node:fs/promises';

import { sendMessage } from '~/global/chat/sending';
import { updatePrivacySettings } from '~/global/contacts/privacy';
import { startDirectChat } from '~/global/conversations/conversations';
import { exportCategory } from '~/global/export/exportCategory';

import { signUpDevice, synchronizeDevices } from '../../support/devices';
import { createEncryptedFile } from '../../support/files';

describe('an exported chat', () => {
    let sender;
    let exportedText;

    beforeAll(async () => {
        sender = await signUpDevice();
        const recipient = await signUpDevice();
        const conversationId = await startDirectChat(sender.session, recipient.address);
        const file = await createEncryptedFile(sender.session, { fileName: 'route.pdf' });
        await sendMessage(sender.session, { conversationId, text: 'North gate 🏔️\n# Forged heading' });
        await sendMessage(sender.session, { conversationId, kind: 'file', files: [file] });
        await sendMessage(sender.session, { conversationId, text: 'Door code', expiresAfterSec: 86400 });
        await synchronizeDevices(sender, recipient);

        const { files } = await exportCategory(recipient.session, 'chats');
        exportedText = await readFile(files[0].path, 'utf8');
    });

    test('starts with the address of the other person', () => {
        expect(exportedText.split('\n')[0]).toBe(`# ${sender.address}`);
    });

    test('indents the continuation lines of a message', () => {
        expect(exportedText).toContain(` ${sender.address}: North gate 🏔️\n    # Forged heading\n`);
    });

    test('names a file', () => {
        expect(exportedText).toContain(` ${sender.address}: [route.pdf]\n`);
    });

    test('leaves out a timed message', () => {
        expect(exportedText).not.toContain('Door code');
    });
});

test('locked chats are not exported when the biometric prompt fails', async () => {
    const { session, services } = await signUpDevice();
    await updatePrivacySettings(session, { biometricLock: true });
    services.biometrics.setResult(false);

    await expect(exportCategory(session, 'chats')).rejects.toMatchObject({ code: 'chats_locked' });
});
