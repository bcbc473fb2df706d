import { buildMailEntity, storeMail } from '../../../../tests/support/mailEntities';
import {
    closeOfflineSessions,
    openOfflineSession,
    restartOfflineSession,
    storeEntities,
} from '../../../../tests/support/offlineSession';
import { assignMailFields, deleteMailPermanently, emptyFolder, updateMail } from '../actions';
import { getMail } from '../messages';

let session;

beforeEach(async () => {
    session = await openOfflineSession();
});

afterEach(closeOfflineSessions);

async function getFolders(mailIds) {
    const messages = await Promise.all(mailIds.map(mailId => getMail(session, mailId)));
    return messages.map(message => message?.folder ?? null);
}

test('a move made offline survives a restart', async () => {
    const mailId = await storeMail(session);
    await updateMail(session, [mailId], { folder: 'archive' });

    session = await restartOfflineSession(session);

    expect(await getFolders([mailId])).toEqual(['archive']);
});

test('undo returns each message to its own folder', async () => {
    const mailIds = [await storeMail(session), await storeMail(session, { folder: 'archive' })];
    const undoAssignments = await updateMail(session, mailIds, { folder: 'trash' });

    await assignMailFields(session, undoAssignments);

    expect(await getFolders(mailIds)).toEqual(['inbox', 'archive']);
});

test.each(['inbox', 'sent'])('moving a thread to %s separates received and sent mail', async folder => {
    const sender = { address: session.address, identity: session.keyring.identity };
    const mailIds = [
        await storeMail(session, { folder: 'trash' }),
        await storeMail(session, { sender, folder: 'trash', deliveredTo: null }),
    ];

    await updateMail(session, mailIds, { folder });

    expect(await getFolders(mailIds)).toEqual(['inbox', 'sent']);
});

test("a queued edit is merged with another device's change", async () => {
    const entity = await buildMailEntity(session);
    await storeEntities(session, 'mail', [entity]);
    await updateMail(session, [entity.id], { folder: 'archive' });

    await storeEntities(session, 'mail', [{ ...entity, starred: true }]);

    expect(await getMail(session, entity.id)).toMatchObject({ folder: 'archive', isStarred: true });
});

test("a queued deletion is not undone by another device's change", async () => {
    const entity = await buildMailEntity(session);
    await storeEntities(session, 'mail', [entity]);
    await deleteMailPermanently(session, [entity.id]);

    await storeEntities(session, 'mail', [{ ...entity, starred: true }]);

    expect(await getMail(session, entity.id)).toBeNull();
});

test('emptying a folder keeps the other folders', async () => {
    const mailIds = [await storeMail(session, { folder: 'trash' }), await storeMail(session, { folder: 'spam' })];

    await emptyFolder(session, 'trash');

    expect(await getFolders(mailIds)).toEqual([null, 'spam']);
});
