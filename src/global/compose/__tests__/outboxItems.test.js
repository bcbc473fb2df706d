import { updateMail } from '~/global/mail/actions';
import { enqueueProvisionalRecords } from '~/global/records/records';

import { createSender, storeMail } from '../../../../tests/support/mailEntities';
import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { getOutboxItems } from '../outboxItems';

afterEach(closeOfflineSessions);

test("pendingChangeCount includes a star and excludes a new sender's key pin", async () => {
    const session = await openOfflineSession();
    const mailId = await storeMail(session, { sender: createSender(session) });
    await enqueueProvisionalRecords(session);

    await updateMail(session, [mailId], { starred: true });

    expect(session.outbox.getEntries()).toMatchObject([{ type: 'record.create' }, { type: 'mail.update' }]);
    expect(getOutboxItems(session).pendingChangeCount).toBe(1);
});
