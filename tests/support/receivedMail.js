import { getMail } from '~/global/mail/messages';

import { sendExternalMail } from './server';

/** Delivers `message`, in Nodemailer's format, to `device` over SMTP and returns it as the app stores it. */
export async function receiveExternalMail(device, message) {
    await sendExternalMail({ to: device.address, subject: 'Subject', ...message });
    await device.session.sync.fetchChanges();
    const { id } = await device.session.database.queryOne('SELECT id FROM mail ORDER BY sortKey DESC LIMIT 1');
    return getMail(device.session, id);
}
