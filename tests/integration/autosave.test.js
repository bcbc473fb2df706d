import { createChatDraftEditor } from '~/global/chat/draftEditor';
import { getChatDraft } from '~/global/chat/drafts';
import { listVaultItems } from '~/global/vault/items';
import { openNoteEditor } from '~/global/vault/noteEditor';
import { unlockVault } from '~/global/vault/passwords';

import { createDirectChat, signUpContacts } from '../support/chat';
import { signUpVaultDevice, VAULT_PASSWORD } from '../support/vault';

test('chat text that is typed just before the session closes is kept', async () => {
    const [device, peer] = await signUpContacts('Robin', 'Mara');
    const conversationId = await createDirectChat(device, peer);
    createChatDraftEditor(device.session, { conversationId, onSaveError: jest.fn() }).setText('Shall I bring');

    await device.restart();

    expect(await getChatDraft(device.session, conversationId)).toBe('Shall I bring');
});

test('a note that is typed just before the session closes is kept', async () => {
    const device = await signUpVaultDevice();
    const editor = await openNoteEditor(device.session);
    editor.update({ text: '4821' });

    await device.restart();

    await unlockVault(device.session, VAULT_PASSWORD);
    expect(await listVaultItems(device.session)).toMatchObject([{ text: '4821' }]);
});
