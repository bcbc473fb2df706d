import { sendMailto } from '~/global/compose/sending';
import { getRecord, setRecord } from '~/global/records/records';

import { UNSUBSCRIPTION_PURPOSE } from './feature';

/** Identifies a subscription, so that every mail from the list shows the same state. */
export function getSubscriptionName({ from, deliveredTo }) {
    return `${from.address} ${deliveredTo}`;
}

/** Returns the most private method that the mail offers: 'oneClick', 'mailto', 'link', or null. */
export function getUnsubscribeMethod({ content, folder }) {
    // Answering spam confirms that its address is read.
    if (!content?.unsubscribe || folder === 'spam') {
        return null;
    }
    if (content.unsubscribe.oneClick) {
        return 'oneClick';
    }
    return content.unsubscribe.mailto ? 'mailto' : 'link';
}

function getEntryId({ cipher, keyring }, subscriptionName) {
    return cipher.deriveId(keyring.metadataKey, `unsubscribe-entry/${subscriptionName}`);
}

/** Queues the request of the method 'oneClick' or 'mailto'. */
export async function requestUnsubscribe(session, message) {
    const subscriptionName = getSubscriptionName(message);
    if (getUnsubscribeMethod(message) === 'oneClick') {
        const payload = { url: message.content.unsubscribe.url, subscriptionName };
        // The id is the same for each attempt, so a new attempt replaces a failed one.
        await session.outbox.enqueue({
            id: getEntryId(session, subscriptionName),
            type: 'message.unsubscribe',
            queue: 'unsubscribe',
            payload,
        });
    } else {
        await sendMailto(session, { mailto: message.content.unsubscribe.mailto, fromAddress: message.deliveredTo });
        await setRecord(session, UNSUBSCRIPTION_PURPOSE, subscriptionName, true);
    }
}

/** @returns {Promise<'subscribed' | 'queued' | 'failed' | 'requested'>} */
export async function getUnsubscribeState(session, subscriptionName) {
    const entry = session.outbox.getEntry(getEntryId(session, subscriptionName));
    if (entry) {
        return entry.state === 'failed' ? 'failed' : 'queued';
    }
    return (await getRecord(session, UNSUBSCRIPTION_PURPOSE, subscriptionName)) ? 'requested' : 'subscribed';
}
