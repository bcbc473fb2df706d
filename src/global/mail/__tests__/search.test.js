import fc from 'fast-check';

import { saveContact } from '~/global/contacts/contacts';

import { storeMail } from '../../../../tests/support/mailEntities';
import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { deleteMailPermanently } from '../actions';
import { findCorrespondents } from '../correspondents';
import { listSearchResultStates, searchMail } from '../search';

let session;

beforeEach(async () => {
    session = await openOfflineSession();
});

afterEach(closeOfflineSessions);

async function findMailIds(searchText, filter) {
    const { rows } = await searchMail(session, { searchText, filter, limit: 50 });
    return rows.map(row => row.id);
}

test.each([
    ['a body word', { text: 'The deposit is due' }, 'deposit'],
    ['a word of an HTML body', { text: '', html: '<p>The <b>deposit</b></p>' }, 'deposit'],
    ['a subject word', { subject: 'Lease renewal' }, 'renew'],
    ['a sender name', { from: { name: 'Mara Okafor', address: 'm@example.org' } }, 'okafor'],
    ['a whole address', { cc: [{ name: '', address: 'office@lettings.example' }] }, 'office@lettings.example'],
    ['an attachment name', { attachments: [{ fileName: 'house-survey.pdf' }] }, 'survey'],
    ['an accented word typed plainly', { text: 'Rendez-vous au Café Zürich' }, 'CAFE zurich'],
    ['a plain word typed with accents', { text: 'resume attached' }, 'résumé'],
    ['a letter with a stroke typed plainly', { text: 'Greetings from Łódź' }, 'lodz'],
    ['a two-character Chinese word', { text: '我们明天去北京开会' }, '北京'],
    ['a Japanese word', { text: '来週のミーティングは東京です' }, 'ミーティング'],
    ['a Russian word in another case', { text: 'Привет, Ёлка' }, 'елка'],
    ['an operator as a word', { text: 'tea OR coffee' }, 'tea OR'],
    ['a word in an unclosed quote', { text: 'the deposit' }, '"deposit'],
])('search finds %s', async (name, content, searchText) => {
    await storeMail(session);
    const mailId = await storeMail(session, { content });

    expect(await findMailIds(searchText)).toEqual([mailId]);
});

test.each([
    ['OR as an operator', { text: 'tea' }, 'tea OR coffee'],
    ['a column filter', { subject: 'tea' }, 'people:tea'],
    ['Chinese characters in another order', { text: '北京' }, '京北'],
    ['HTML markup', { html: '<table><tr><td>cell</td></tr></table>' }, 'table'],
])('search does not match %s', async (name, content, searchText) => {
    await storeMail(session, { content });

    expect(await findMailIds(searchText)).toEqual([]);
});

test("a term that matches a contact's name requires that contact's address", async () => {
    const cc = [{ name: '', address: 'office@lettings.example' }];
    await saveContact(session, { ...cc[0], name: 'Landlady' });
    await storeMail(session, { content: { text: 'deposit' } });
    await storeMail(session, { content: { cc } });
    const mailId = await storeMail(session, { content: { cc, text: 'deposit' } });

    expect(await findMailIds('landl deposit')).toEqual([mailId]);
});

test('no search text is a query syntax error', async () => {
    const searchTexts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'a"*():^-+{}\0 \'') }));
    const property = fc.asyncProperty(searchTexts, async searchText => {
        expect(await findMailIds(searchText)).toEqual([]);
    });

    await fc.assert(property, { seed: 1, numRuns: 300 });
});

test('results are ordered by arrival, whatever the order of sync', async () => {
    const newerId = await storeMail(session, { receivedAt: '2027-01-02T00:00:00Z' });
    const olderId = await storeMail(session, { receivedAt: '2027-01-01T00:00:00Z' });

    expect(await findMailIds('body')).toEqual([newerId, olderId]);
});

test.each([
    ['unread', { read: false }],
    ['starred', { read: true, starred: true }],
    ['attachments', { read: true, content: { attachments: [{ fileName: 'a.pdf' }] } }],
])('the %s filter narrows the results', async (filter, options) => {
    await storeMail(session, { read: true });
    const mailId = await storeMail(session, options);

    expect(await findMailIds('body', filter)).toEqual([mailId]);
});

test.each(['body', ''])('the states of a search for %j cover exactly its results', async searchText => {
    await storeMail(session, { read: true });
    const id = await storeMail(session, { folder: 'archive' });

    expect(await listSearchResultStates(session, { searchText, filter: 'unread' })).toEqual([
        { id, folder: 'archive', fromAddress: 'sender@example.com', isOutgoing: false, isUnread: true, isStarred: false },
    ]);
});

test('deleted mail leaves the search index', async () => {
    const mailId = await storeMail(session);

    await deleteMailPermanently(session, [mailId]);

    expect(await session.database.query("SELECT rowid FROM mailSearch('body')")).toEqual([]);
});

test('correspondents leave out the senders of spam', async () => {
    await storeMail(session, { content: { from: { name: 'Mara', address: 'mara@example.org' } } });
    await storeMail(session, { folder: 'spam', content: { from: { name: 'Mara', address: 'mara@forged.example' } } });

    expect(await findCorrespondents(session, 'mar')).toEqual([{ name: 'Mara', address: 'mara@example.org' }]);
});
