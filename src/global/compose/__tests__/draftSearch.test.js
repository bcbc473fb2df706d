import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { createDraft } from '../draft';
import { searchDraftRows } from '../draftRows';
import { createDraftHandle, saveDraft } from '../drafts';

let session;

beforeEach(async () => {
    session = await openOfflineSession();
    const draft = createDraft({
        to: [{ name: 'Mara Okafor', address: 'mara@lettings.example' }],
        subject: 'Lease renewal',
        text: 'The deposit is due at Café Zürich 我们去北京开会',
    });
    await saveDraft(session, createDraftHandle(session), draft);
});

afterEach(closeOfflineSessions);

test.each([
    ['the start of a subject word', 'renew'],
    ['an accented body word typed plainly', 'CAFE'],
    ['a whole address', 'mara@lettings.example'],
    ['words of different fields', 'okafor deposit'],
    ['a two-character Chinese word', '北京'],
])('search finds a draft by %s', async (name, searchText) => {
    const rows = await searchDraftRows(session, { searchText, filter: 'all' });

    expect(rows).toMatchObject([{ subject: 'Lease renewal' }]);
});

test.each([
    ['the middle of a word', 'posit', 'all'],
    ['one absent word among several', 'lease boiler', 'all'],
    ['text without a word', '"*', 'all'],
    ['the unread filter', 'lease', 'unread'],
    ['the attachment filter if it has no attachment', 'lease', 'attachments'],
])('search omits a draft for %s', async (name, searchText, filter) => {
    expect(await searchDraftRows(session, { searchText, filter })).toEqual([]);
});

test('a matching draft is previewed at its match', async () => {
    const [row] = await searchDraftRows(session, { searchText: 'zurich', filter: 'all' });

    expect(row.preview).toMatch(/^…at Café Zürich/);
});
