import { setRecord } from '~/global/records/records';
import { KEY_PIN_TOPIC } from '~/global/trust/keyPins';

import { createSender } from './mailEntities';

/** Pins unrelated keys for `address`, so that what its account signs looks like a key change to the device. */
export function pinOtherKeys({ session }, address) {
    const { publicKey, signingPublicKey } = createSender(session).identity;
    return setRecord(session, KEY_PIN_TOPIC, address, {
        publicKey,
        signingPublicKey,
        previousSigningKeys: [],
        isVerified: false,
    });
}
