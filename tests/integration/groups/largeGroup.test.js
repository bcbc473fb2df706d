import { setConversationMuted } from '~/global/conversations/conversations';
import { MAX_MEMBER_COUNT } from '~/global/groups/groups';
import { KEY_PIN_TOPIC } from '~/global/trust/keyPins';

import { signUpDevice, synchronizeDevices } from '../../support/devices';
import { createTestGroup, fillGroup } from '../../support/groups';
import { queryServerDatabase } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

const PIN_COUNT = MAX_MEMBER_COUNT - 1;

const notifiedTopics = new Set();
let device;
let queuedPinCountAfterMute;

// The user mutes a full group while the key pins of its members are queued for upload.
beforeAll(async () => {
    device = await signUpDevice();
    const { outbox, events } = device.session;
    const countQueuedEntries = type => outbox.getEntries().filter(entry => entry.type === type).length;
    const groupId = await createTestGroup(device);
    // Sync calls `resume`, which would start the uploads before all of them are queued.
    jest.spyOn(outbox, 'resume').mockImplementation(() => {});
    outbox.pause();
    await fillGroup(device, groupId);
    await waitUntil(() => countQueuedEntries('record.create') === PIN_COUNT);
    await setConversationMuted(device.session, groupId, true);
    events.on('data:changed', topics => {
        topics.forEach(topic => notifiedTopics.add(topic));
        if (countQueuedEntries('record.set') === 0) {
            queuedPinCountAfterMute ??= countQueuedEntries('record.create');
        }
    });

    outbox.resume.mockRestore();
    outbox.resume();
    await synchronizeDevices(device);
});

test('every pin reaches the server', async () => {
    const rows = await queryServerDatabase('SELECT id FROM records WHERE account_id = $1 AND purpose = $2', [
        device.accountId,
        KEY_PIN_TOPIC,
    ]);

    expect(rows).toHaveLength(PIN_COUNT);
});

test('a later setting does not wait for the pins', () => {
    expect(queuedPinCountAfterMute).toBeGreaterThan(0);
});

test('uploading the pins reloads no query that reads them', () => {
    expect(notifiedTopics).not.toContain(KEY_PIN_TOPIC);
});
