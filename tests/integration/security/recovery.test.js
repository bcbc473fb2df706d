import { createAlias, getAliases } from '~/global/aliases/aliases';
import { sendMail } from '~/global/compose/sending';
import { changePassword, replaceRecoveryCode, verifyPassword } from '~/global/security/accountSecurity';
import { resetPassword, startRecovery } from '~/global/security/recovery';
import { getSessionHolder } from '~/global/session/sessionHolder';

import { setUpAuthenticator } from '../../support/authenticator';
import { createDirectChat, listSentTexts, sendText, signUpContacts } from '../../support/chat';
import { createDevice, signInDevice, signUpDevice, synchronizeDevices } from '../../support/devices';
import { listFolderThreads } from '../../support/mailbox';

const NEW_PASSWORD = 'a brand new password';

async function recoverOnDevice(device, { username, recoveryWords, totpCode }) {
    const recovery = await startRecovery(device.services, { username, recoveryWords, totpCode });
    getSessionHolder(device.services).setSession(await resetPassword(device.services, { recovery, password: NEW_PASSWORD }));
    await device.waitUntilConnected();
    return device.session;
}

test('mail to the account and to an alias decrypts after a password change and a recovery', async () => {
    const [sender, owner] = await Promise.all([signUpDevice(), signUpDevice()]);
    await createAlias(owner.session);
    const [alias] = await getAliases(owner.session);
    await sendMail(sender.session, { to: [{ address: owner.address }], subject: 'First', text: 'To the account' });
    await sendMail(sender.session, { to: [{ address: alias.address }], subject: 'Second', text: 'To the alias' });
    await synchronizeDevices(sender);
    await changePassword(owner.session, { currentPassword: owner.password, newPassword: 'a forgotten password' });

    const session = await recoverOnDevice(await createDevice(), owner);

    const rows = await listFolderThreads({ session });
    expect(rows.map(row => row.preview).sort()).toEqual(['To the account', 'To the alias']);
});

test('received and sent chat messages decrypt after a password change and a recovery', async () => {
    const [peer, owner] = await signUpContacts('Peer', 'Owner');
    const conversationId = await createDirectChat(peer, owner, 'Received');
    await sendText(owner, conversationId, 'Sent');
    await changePassword(owner.session, { currentPassword: owner.password, newPassword: 'a forgotten password' });
    const newDevice = await createDevice({ crypto: owner.services.crypto });

    await recoverOnDevice(newDevice, owner);

    expect(await listSentTexts(newDevice, conversationId)).toEqual(['Received', 'Sent']);
});

test('the password set by a recovery signs in', async () => {
    const owner = await signUpDevice();
    await recoverOnDevice(await createDevice(), owner);

    const device = await signInDevice({ username: owner.username, password: NEW_PASSWORD });

    expect(device.accountId).toBe(owner.accountId);
});

test('a recovery completes when its response is lost', async () => {
    const [owner, device] = await Promise.all([signUpDevice(), createDevice()]);
    device.network.loseNextResponse('POST /auth/recover/password');

    const session = await recoverOnDevice(device, owner);

    expect(session.accountId).toBe(owner.accountId);
});

test('the recovery code and a TOTP code reset the password', async () => {
    const owner = await signUpDevice();
    const authenticator = await setUpAuthenticator(owner);

    const session = await recoverOnDevice(await createDevice(), { ...owner, totpCode: authenticator.generate() });

    expect(session.accountId).toBe(owner.accountId);
});

test('a new recovery code recovers the same keys', async () => {
    const { session: firstSession, username, password } = await signUpDevice();
    const recoveryWords = firstSession.cipher.createRecoveryCode();
    await replaceRecoveryCode(firstSession, { authVerifier: await verifyPassword(firstSession, password), recoveryWords });

    const session = await recoverOnDevice(await createDevice(), { username, recoveryWords });

    expect(session.keyring.identity.publicKey).toBe(firstSession.keyring.identity.publicKey);
});
