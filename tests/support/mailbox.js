import { sendMail } from '~/global/compose/sending';
import { listThreads } from '~/global/mail/mailList';

import { synchronizeDevices } from './devices';

export async function listFolderThreads(device, folder = 'inbox') {
    const { rows } = await listThreads(device.session, { folder, limit: 1000 });
    return rows;
}

/** Sends one end-to-end mail for each of `subjects`, and resolves once both devices have stored them. */
export async function exchangeMail(sender, recipient, subjects) {
    for (const subject of subjects) {
        await sendMail(sender.session, { to: [{ address: recipient.address }], subject, text: `About ${subject}` });
    }
    await synchronizeDevices(sender, recipient);
}
