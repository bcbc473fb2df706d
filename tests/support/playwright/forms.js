import { expect } from '@playwright/test';

import { captureScreen } from './captureScreen';

export function clickButton(page, name) {
    return page.getByRole('button', { name, exact: true }).last().click();
}

export function getField(page, name) {
    return page.getByRole('textbox', { name, exact: true });
}

/** Clicks a corner of the backdrop, because the sheet can cover its center. */
export function dismissSheet(page) {
    return page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 10, y: 10 } });
}

export async function fillFields(page, textByLabel) {
    for (const [name, text] of Object.entries(textByLabel)) {
        await getField(page, name).fill(text);
    }
}

/** Captures the screen as `name` once `text` is visible. */
export async function captureText(page, text, name) {
    await expect(page.getByText(text, { exact: true }).last()).toBeVisible();
    await captureScreen(page, name);
}

/** Captures the screen as `name` once a skeleton is visible. */
export async function captureLoading(page, name) {
    await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
    await captureScreen(page, name);
}

/** Reads the displayed recovery code, moves on to its check, and fills in the three words. */
export async function passRecoveryCheck(page) {
    const cellTexts = await page.getByLabel(/^\d+\. [a-z]+$/).allTextContents();
    await clickButton(page, 'I wrote it down');
    const fields = page.getByLabel(/^Word \d+$/);
    await expect(fields).toHaveCount(3);
    for (const field of await fields.all()) {
        const position = Number((await field.getAttribute('aria-label')).split(' ')[1]);
        await field.fill(cellTexts[position - 1].replace(/^\d+/, ''));
    }
}
