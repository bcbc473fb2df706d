import { postUnsubscribe } from '~/global/api/proxy';
import { setRecord } from '~/global/records/records';

export const UNSUBSCRIPTION_PURPOSE = 'unsubscription';

async function sendUnsubscribeRequest(session, { payload: { url, subscriptionName } }) {
    await postUnsubscribe(session.api, url);
    await setRecord(session, UNSUBSCRIPTION_PURPOSE, subscriptionName, true);
}

export const messageFeature = {
    outboxHandlers: { 'message.unsubscribe': { send: sendUnsubscribeRequest } },
};
