import { createTransport } from 'nodemailer';

import { loadSettings } from './settings';

/**
 * Hands `message`, in Nodemailer's format, to the local gateway as an outside provider would.
 * A refusal rejects with an error that has `responseCode` and `response`.
 */
export function sendExternalMail(message) {
    const { DEV_HOST, GATEWAY_PORT } = loadSettings();
    const transport = createTransport({
        host: DEV_HOST,
        port: Number(GATEWAY_PORT),
        name: 'mail.example.net',
        ignoreTLS: true,
    });
    return transport.sendMail({ from: 'sender@example.net', ...message });
}
