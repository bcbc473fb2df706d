import { createSender, storeMail } from '../../../../tests/support/mailEntities';
import { closeOfflineSessions, openOfflineSession, storeEntities } from '../../../../tests/support/offlineSession';
import { getKeyChange, getKeyPin, KEY_PIN_TOPIC, observeCurrentKeys } from '../keyPins';

const ADDRESS = 'mara@letterlock.test';

let session;

beforeEach(async () => {
    session = await openOfflineSession();
});

afterEach(closeOfflineSessions);

/** Stores a mail from `ADDRESS` under new keys, and returns their signing key. */
async function receiveMailWithNewKeys() {
    const sender = createSender(session, ADDRESS);
    await storeMail(session, { sender });
    return sender.identity.signingPublicKey;
}

function receivePinWithNewKeys({ previousSigningKeys }) {
    const { cipher, keyring } = session;
    const { publicKey, signingPublicKey } = createSender(session, ADDRESS).identity;
    const record = { id: cipher.createId(), purpose: KEY_PIN_TOPIC };
    const content = { name: ADDRESS, value: { publicKey, signingPublicKey, previousSigningKeys, isVerified: false } };
    const encContent = cipher.sealJson({ ...record, key: keyring.metadataKey, content });
    return storeEntities(session, 'record', [{ ...record, encContent }]);
}

test("keys that another device's pin does not list become a key change", async () => {
    const signingPublicKey = await receiveMailWithNewKeys();

    await receivePinWithNewKeys({ previousSigningKeys: [] });

    expect(await getKeyChange(session, ADDRESS)).toMatchObject({ signingPublicKey });
});

test('keys that the user replaced on another device are no key change', async () => {
    const previousSigningKeys = [await receiveMailWithNewKeys(), await receiveMailWithNewKeys()];

    await receivePinWithNewKeys({ previousSigningKeys });

    expect(await getKeyChange(session, ADDRESS)).toBeNull();
});

test('an address that is presented twice with different keys is trusted with the pinned ones', async () => {
    const presentedKeys = [createSender(session, ADDRESS), createSender(session, ADDRESS)].map(({ identity }) => ({
        address: ADDRESS,
        publicKey: identity.publicKey,
        signingPublicKey: identity.signingPublicKey,
    }));

    const keysByAddress = await session.database.runTransaction(transaction =>
        observeCurrentKeys(session, transaction, presentedKeys),
    );

    const { publicKey } = await getKeyPin(session, ADDRESS);
    expect(keysByAddress.get(ADDRESS)).toMatchObject({ publicKey, isTrusted: true });
});
