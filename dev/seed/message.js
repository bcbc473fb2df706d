import { subHours } from 'date-fns/subHours';

import { getAliases } from '~/global/aliases/aliases';

import { queryServerDatabase } from '../environment/database';
import { sendExternalMail } from '../environment/smtp';

const ORDER_HTML = `
    <p>Two items are on their way to you:</p>
    <ul><li>The Salt Path Atlas</li><li>Winter Birds of the Estuary</li></ul>
    <p><a href="https://harbourbooks.example/orders/20418?utm_source=mail&mc_eid=7f3a">Track your parcel</a></p>`;

const NEWSLETTER_HTML = `
    <body style="background:#f4efe6;color:#2b2620;font-family:Georgia,serif">
        <p style="margin:8px 0 16px;text-align:center;font-size:14px;color:#6b5d49">Short days, long views: our pick of the season</p>
        <img src="https://fieldnotes.example/600x320/ridge.png" width="600" height="320" alt="The ridge at dawn">
        <h1 style="font-size:26px;font-weight:normal">Twelve winter walks</h1>
        <p>Each one starts at a station, takes under five hours and ends somewhere with a fire.</p>
        <p style="margin:24px 0">
            <a href="https://fieldnotes.example/winter?utm_campaign=weekly" style="padding:12px 20px;background:#2f4a3c;color:#fff;text-decoration:none">See the routes</a>
        </p>
        <img src="https://fieldnotes.example/track/open?reader=5521" width="1" height="1">
    </body>`;

const TICKETS_HTML = `
    <p>Hello,</p>
    <p>Your booking is confirmed. The train leaves Central at <b>08:12 on Friday</b> from platform 4.</p>
    <p><img src="https://northline.example/720x190/route.png" width="720" height="190" alt="Route map"></p>
    <p>Coach C, seats 41 and 42. <a href="https://northline.example/booking?ref=NL4821&utm_source=mail&utm_medium=ticket">Manage your booking</a></p>
    <img src="https://northline.example/o/4821.gif" width="1" height="1">`;

const ALIAS_MAIL = [
    {
        aliasLabel: 'Shopping',
        ageHours: 73.2,
        from: 'Harbour Books <orders@harbourbooks.example>',
        subject: 'Order 20418 has shipped',
        html: ORDER_HTML,
    },
    {
        aliasLabel: 'Newsletters',
        ageHours: 26.7,
        from: 'Field Notes Weekly <letters@fieldnotes.example>',
        subject: 'Twelve winter walks',
        html: NEWSLETTER_HTML,
        headers: {
            'List-Unsubscribe': '<https://fieldnotes.example/unsubscribe/5521>',
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        },
    },
    {
        aliasLabel: 'Travel',
        ageHours: 1.4,
        from: 'Northline Rail <tickets@northline.example>',
        subject: 'Your tickets for Friday',
        html: TICKETS_HTML,
        attachments: [{ filename: 'tickets.txt', content: 'Booking NL4821\nCentral 08:12, coach C, seats 41 and 42\n' }],
    },
];

export async function seedMessage({ robin }) {
    const aliases = await getAliases(robin);
    for (const { aliasLabel, ageHours, ...message } of ALIAS_MAIL) {
        const alias = aliases.find(({ label }) => label === aliasLabel);
        await sendExternalMail({ ...message, to: alias.address, date: subHours(Date.now(), ageHours) });
        await queryServerDatabase(
            "UPDATE mail_messages SET received_at = now() - $1 * interval '1 hour' WHERE alias_id = $2",
            [ageHours, alias.id],
        );
    }
}
