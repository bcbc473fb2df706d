import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { createChatDraftEditor } from '../draftEditor';
import { getChatDraft, saveChatDraft } from '../drafts';

const conversationId = 'conversation';

let session;
let onSaveError;
let editor;

beforeEach(async () => {
    session = await openOfflineSession();
    await saveChatDraft(session, conversationId, 'Earlier text');
    onSaveError = jest.fn();
    editor = createChatDraftEditor(session, { conversationId, onSaveError });
    jest.useFakeTimers();
});

afterEach(async () => {
    jest.useRealTimers();
    await closeOfflineSessions();
});

test('closing saves the typed text', async () => {
    editor.setText('Shall I bring');

    await editor.close();

    expect(await getChatDraft(session, conversationId)).toBe('Shall I bring');
});

test('closing without typing keeps the stored draft', async () => {
    await editor.close();

    expect(await getChatDraft(session, conversationId)).toBe('Earlier text');
});

test('emptying the text deletes the draft without a delay', async () => {
    editor.setText('');
    await jest.advanceTimersByTimeAsync(0);

    expect(await getChatDraft(session, conversationId)).toBe('');
});

test('consecutive failed saves are reported once', async () => {
    jest.spyOn(session.database, 'runTransaction').mockRejectedValue(new Error('ENOSPC'));
    editor.setText('');
    await jest.advanceTimersByTimeAsync(0);

    await editor.close();

    expect(onSaveError).toHaveBeenCalledTimes(1);
});
