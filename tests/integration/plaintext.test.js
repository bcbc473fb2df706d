import { randomBytes } from 'node:crypto';

import { createAlias } from '~/global/aliases/aliases';
import { saveChatDraft } from '~/global/chat/drafts';
import { editMessage } from '~/global/chat/edits';
import { sendMessage } from '~/global/chat/sending';
import { saveContact } from '~/global/contacts/contacts';
import { decryptFile } from '~/global/files/encryption';
import { createTemporaryFile } from '~/global/files/temporaryFiles';
import { createGroup } from '~/global/groups/groups';
import { createAttachment, sendAttachments } from '~/global/media/attachments';
import { setPreference } from '~/global/records/preferences';

import { createDirectChat, listSentTexts, sendText, synchronizeChats } from '../support/chat';
import { editDraft, listFolderMessages, sendDraft } from '../support/compose';
import { signUpDevice, synchronizeDevices } from '../support/devices';
import { createEncryptedFile } from '../support/files';
import { sendExternalMail, waitForSinkMessage } from '../support/server';
import {
    findMarkerLocations,
    readDeviceStorage,
    readObjectStore,
    readRedis,
    readServerDatabase,
    readServerLog,
} from '../support/storedData';
import { importFile, signUpVaultDevice, writeNote } from '../support/vault';

const JOURNEY_TIMEOUT_MS = 180_000;
const CONTENT_MARKER = `content${randomBytes(8).toString('hex')}`;
// The server stores the subject of a sent mail in clear, so this marker also shows that the search finds plaintext.
const SUBJECT_MARKER = `subject${randomBytes(8).toString('hex')}`;
// Long enough for the outbox to store its payload in a file.
const LONG_TEXT = `${CONTENT_MARKER} `.repeat(500);
const FILE = { fileName: `${CONTENT_MARKER}.txt`, contentType: 'text/plain', bytes: Buffer.from(LONG_TEXT) };

let sender;
let recipient;
let groupId;

async function createProfileAndAlias() {
    await setPreference(sender.session, 'displayName', CONTENT_MARKER);
    await setPreference(sender.session, 'signature', CONTENT_MARKER);
    await createAlias(sender.session, { label: CONTENT_MARKER });
    await saveContact(sender.session, { address: recipient.address, name: CONTENT_MARKER });
    await saveContact(recipient.session, { address: sender.address, name: CONTENT_MARKER });
}

async function exchangeMail() {
    const { session } = sender;
    const fields = { to: [{ name: CONTENT_MARKER, address: recipient.address }], text: LONG_TEXT };
    await editDraft(session, {
        ...fields,
        subject: CONTENT_MARKER,
        attachments: [await createEncryptedFile(session, FILE)],
    });
    await sendDraft(session, {
        ...fields,
        cc: [{ address: 'office@example.com' }],
        subject: SUBJECT_MARKER,
        attachments: [await createEncryptedFile(session, FILE)],
    });
    await sendExternalMail({
        from: { name: CONTENT_MARKER, address: 'office@example.com' },
        to: recipient.address,
        subject: SUBJECT_MARKER,
        text: LONG_TEXT,
        attachments: [{ filename: FILE.fileName, content: FILE.bytes }],
    });
    await synchronizeDevices(sender, recipient);
    await waitForSinkMessage(SUBJECT_MARKER);
}

async function exchangeChatMessages() {
    const { session } = sender;
    await createDirectChat(sender, recipient, CONTENT_MARKER);
    const { conversationId } = await createGroup(session, { name: CONTENT_MARKER, addresses: [recipient.address] });
    await synchronizeChats(sender, recipient);
    await editMessage(session, await sendText(sender, conversationId, 'Before the edit'), CONTENT_MARKER);
    const attachment = await createAttachment(session, await createTemporaryFile(session, FILE));
    await sendAttachments(session, { conversationId, kind: 'file', files: [attachment] });
    await saveChatDraft(session, conversationId, CONTENT_MARKER);
    return conversationId;
}

async function fillVault() {
    await writeNote(sender.session, { title: CONTENT_MARKER, text: LONG_TEXT });
    await importFile(sender.session, FILE);
}

/** A restart follows, because a decrypted copy may exist while its viewer is open. */
async function openReceivedAttachments() {
    for (const mail of await listFolderMessages(recipient.session, 'inbox')) {
        await decryptFile(recipient.session, mail.content.attachments[0]);
    }
    await recipient.restart();
    await synchronizeDevices(recipient);
}

async function fillOutbox(conversationId) {
    sender.goOffline();
    await sendDraft(sender.session, { to: [{ address: recipient.address }], subject: CONTENT_MARKER, text: LONG_TEXT });
    await sendMessage(sender.session, { conversationId, text: CONTENT_MARKER });
    await fillVault();
}

beforeAll(async () => {
    [sender, recipient] = await Promise.all([signUpVaultDevice(), signUpDevice()]);
    await createProfileAndAlias();
    await exchangeMail();
    groupId = await exchangeChatMessages();
    await fillVault();
    await synchronizeChats(sender, recipient);
    await openReceivedAttachments();
    await fillOutbox(groupId);
}, JOURNEY_TIMEOUT_MS);

test('the recipient reads the marker in both mails', async () => {
    const mail = { content: { text: expect.stringContaining(CONTENT_MARKER) } };

    expect(await listFolderMessages(recipient.session, 'inbox')).toMatchObject([mail, mail]);
});

test('the recipient reads the marker in the group', async () => {
    expect(await listSentTexts(recipient, groupId)).toEqual([CONTENT_MARKER, '']);
});

test('the search finds the subject in the server database', async () => {
    expect(findMarkerLocations(await readServerDatabase(), SUBJECT_MARKER)).not.toEqual([]);
});

test('the server database holds no content', async () => {
    expect(findMarkerLocations(await readServerDatabase(), CONTENT_MARKER)).toEqual([]);
});

test.each([
    ['the storage of the sender', () => readDeviceStorage(sender)],
    ['the storage of the recipient', () => readDeviceStorage(recipient)],
    ['Redis', readRedis],
    ['the object store', readObjectStore],
    ['the server log', readServerLog],
])('%s holds neither content nor subject', async (_storeName, readContents) => {
    const contents = await readContents();

    expect([CONTENT_MARKER, SUBJECT_MARKER].flatMap(marker => findMarkerLocations(contents, marker))).toEqual([]);
});
