import { createAlias } from '~/global/aliases/aliases';
import {
    getSubscriptionName,
    getUnsubscribeMethod,
    getUnsubscribeState,
    requestUnsubscribe,
} from '~/global/message/unsubscribe';

import { createUsername, signUpDevice, synchronizeDevices } from '../../support/devices';
import { receiveExternalMail } from '../../support/receivedMail';
import { waitForSinkMessage } from '../../support/server';

let device;

beforeAll(async () => {
    device = await signUpDevice();
});

afterEach(() => device.goOnline());

function receiveListMail(url, to = device.address) {
    const headers = { 'List-Unsubscribe': `<${url}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' };
    return receiveExternalMail(device, { from: `${createUsername()}@list.example`, to, text: 'News', headers });
}

function getState(mail) {
    return getUnsubscribeState(device.session, getSubscriptionName(mail));
}

test('an accepted one-click request is recorded', async () => {
    const mail = await receiveListMail('https://list.example/leave');

    await requestUnsubscribe(device.session, mail);
    await device.session.outbox.flush();

    expect(await getState(mail)).toBe('requested');
});

test('a one-click request is queued while offline', async () => {
    const mail = await receiveListMail('https://list.example/leave');
    device.goOffline();

    await requestUnsubscribe(device.session, mail);

    expect(await getState(mail)).toBe('queued');
});

test('a mailto request comes from the receiving alias', async () => {
    const alias = await createAlias(device.session);
    const subject = createUsername();
    const mail = await receiveListMail(`mailto:leave@list.example?subject=${subject}`, alias.address);

    await requestUnsubscribe(device.session, mail);
    await synchronizeDevices(device);

    const source = await waitForSinkMessage(subject);
    expect(source).toContain(`From: ${alias.address}`);
    expect(source).not.toContain(device.username);
});

test('a refused one-click request is reported as failed', async () => {
    const mail = await receiveListMail('https://list.example/missing');

    await requestUnsubscribe(device.session, mail);
    await device.session.outbox.flush();

    expect(await getState(mail)).toBe('failed');
});

test('mail in Spam offers no unsubscribe', async () => {
    const mail = await receiveListMail('https://list.example/leave');

    expect(getUnsubscribeMethod({ ...mail, folder: 'spam' })).toBeNull();
});
