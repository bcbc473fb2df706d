import { openSignedInApp } from '../browser';

const LONG_PRESS_MS = 900;

export async function openChatsTab(page, credentials) {
    await openSignedInApp(page, credentials);
    await page.getByRole('tab', { name: 'Chats' }).click();
}

export function openChat(page, title) {
    return page.getByRole('button', { name: title }).first().click();
}

/** Locates `text` in the open chat. The chat list below it has the same text as a preview, earlier in the document. */
export function getMessageText(page, text) {
    return page.getByText(text, { exact: true }).last();
}

export function longPress(locator) {
    return locator.click({ delay: LONG_PRESS_MS });
}

export async function sendFromComposer(page, text) {
    await page.getByRole('textbox', { name: 'Message', exact: true }).fill(text);
    await page.getByRole('button', { name: 'Send', exact: true }).click();
}
