import { randomUUID } from 'node:crypto';

import { createAlias, deleteAlias } from '~/global/aliases/aliases';
import { sendMail, sendMailto } from '~/global/compose/sending';
import { setPreference } from '~/global/records/preferences';

import { listFolderMessages, openEditor, readRelayedMail, sendDraft } from '../../support/compose';
import { signUpDevice, synchronizeDevices } from '../../support/devices';
import { sendExternalMail } from '../../support/server';

let owner;
let alias;

beforeEach(async () => {
    owner = await signUpDevice();
    alias = await createAlias(owner.session);
    await setPreference(owner.session, 'displayName', 'Rosalind Vale');
    await setPreference(owner.session, 'signature', 'Yours, Rosalind');
});

async function receiveListMail(subject) {
    const headers = { from: 'shop@example.com', to: 'customers@example.com' };
    await sendExternalMail({ ...headers, envelope: { from: headers.from, to: alias.address }, subject, text: 'Your order' });
    await synchronizeDevices(owner);
    return (await listFolderMessages(owner.session, 'inbox'))[0];
}

test('a reply is relayed from the receiving alias, signed, with no trace of the account', async () => {
    const subject = randomUUID();
    const mail = await receiveListMail(subject);

    await sendDraft(owner.session, { bodyHtml: '<p>Thanks</p>' }, { replyToMailId: mail.id, replyAll: true });

    const relayedMail = await readRelayedMail(subject);
    expect(relayedMail).toMatchObject({
        isDkimValid: true,
        headers: { From: alias.address, 'In-Reply-To': `<${mail.content.messageId}>` },
    });
    expect(JSON.stringify(relayedMail)).not.toMatch(new RegExp(`Rosalind|${owner.username}|${owner.accountId}`));
});

test('internal mail from an alias verifies without any key or address of the account', async () => {
    const recipient = await signUpDevice();
    const { publicKey, signingPublicKey } = owner.session.keyring.identity;

    await sendMail(owner.session, { alias, to: [{ address: recipient.address }], text: 'Hello' });
    await synchronizeDevices(owner, recipient);

    const [mail] = await listFolderMessages(recipient.session, 'inbox');
    const visibleData = JSON.stringify([mail, await recipient.session.api.get(`/mail/${mail.id}`)]);
    expect(mail.security).toBe('endToEnd');
    expect([publicKey, signingPublicKey, owner.username, 'Rosalind'].filter(value => visibleData.includes(value))).toEqual(
        [],
    );
});

test('a reply through a deleted alias is refused instead of using the main address', async () => {
    const mail = await receiveListMail('Order');
    await deleteAlias(owner.session, alias.id);

    const editor = await openEditor(owner.session, { replyToMailId: mail.id });

    await expect(editor.checkDraft()).rejects.toMatchObject({ code: 'sender_not_allowed' });
});

test('an unsubscribe request is sent from the receiving alias', async () => {
    const subject = randomUUID();

    await sendMailto(owner.session, {
        mailto: `mailto:leave@example.com?subject=${subject}&body=stop`,
        fromAddress: alias.address,
    });

    expect((await readRelayedMail(subject)).headers).toMatchObject({ From: alias.address, To: 'leave@example.com' });
});
