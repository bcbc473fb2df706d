import { getMessage } from '~/global/chat/messages';

import { expect, openSignedInApp } from '../browser';
import { clickButton, getField } from './forms';

export async function openChatsTab(page, credentials) {
    await openSignedInApp(page, credentials);
    await page.getByRole('tab', { name: 'Chats' }).click();
}

export function openChat(page, title) {
    return page.getByRole('button', { name: title }).first().click();
}

/** Locates `text` in a bubble. The covered chat list has the same text as a preview, which counts as in the viewport. */
export function getMessageText(page, text) {
    return page.getByRole('article').getByText(text, { exact: true }).last();
}

export async function sendFromComposer(page, text) {
    await getField(page, 'Message').fill(text);
    await clickButton(page, 'Send');
}

export async function isMessageRead(sender, messageId) {
    return (await getMessage(sender.session, messageId)).deliveryState === 'read';
}

export function waitUntilRead(sender, messageId) {
    return expect.poll(() => isMessageRead(sender, messageId)).toBe(true);
}
