import { blockAddress } from '~/global/contacts/blocking';
import { addContact } from '~/global/contacts/contacts';

import { captureScreen, expect, openApp, openSignedInApp, test } from '../support/browser';
import { signUpContacts } from '../support/chat';
import { createUsername, signUpDevice, synchronizeDevices } from '../support/devices';
import { replaceServerKeys, signUpDevices } from '../support/groups';
import { failNextCameraStart, holdStatements, interceptDatabase } from '../support/playwright/faults';
import { captureLoading, captureText, clickButton, dismissSheet } from '../support/playwright/forms';

const LONG_NAME = 'Maximiliane Freifrau von Hohenstein-Oberwaldbach';

async function openFromDrawer(page, name) {
    await clickButton(page, 'Open menu');
    await clickButton(page, name);
}

function denyCamera(page) {
    return page.evaluate(() => {
        window.services.camera.requestPermission = async () => 'denied';
    });
}

test('contacts and safety number', async ({ page }) => {
    await openSignedInApp(page);
    await openFromDrawer(page, 'Contacts');
    await captureText(page, 'Inês Duarte', 'list');
    await clickButton(page, 'Inês Duarte');
    await captureText(page, 'Standard mail', 'contact-external');
    await clickButton(page, 'Back');
    await clickButton(page, 'Jonas Lind');
    await captureText(page, 'Open chat', 'contact-verified');
    await clickButton(page, 'Safety number');
    await captureText(page, 'You have verified Jonas Lind', 'safety-number');
    await denyCamera(page);
    await clickButton(page, 'Scan their code');
    await captureText(page, 'Camera access is off', 'safety-scan-denied');
});

test('own code and scanner', async ({ page }) => {
    await openSignedInApp(page);
    await openFromDrawer(page, 'My QR code');
    await captureText(page, /Someone who scans this/, 'my-code');
    await clickButton(page, 'Scan a code');
    await captureText(page, /Point at a group invite/, 'scan');
    await clickButton(page, 'Enter a link or address');
    await expect(page.getByLabel('Invite link')).toBeFocused();
    await page.getByLabel('Invite link').fill('https://example.org');
    await clickButton(page, 'Continue');
    await captureText(page, /That isn’t a Letterlock invite/, 'scan-link-error');
    await dismissSheet(page);
    await clickButton(page, 'Show my code');
    await denyCamera(page);
    await clickButton(page, 'Scan a code');
    await captureText(page, 'Camera access is off', 'scan-denied');
});

test('empty lists', async ({ page }) => {
    await openSignedInApp(page, await signUpDevice());
    await openFromDrawer(page, 'Contacts');
    await captureText(page, 'No contacts yet', 'list-empty');
    await clickButton(page, 'Add contact');
    await expect(page.getByLabel('Address', { exact: true })).toBeFocused();
    await captureScreen(page, 'add');
    await page.getByLabel('Address', { exact: true }).fill('no.such.user');
    await clickButton(page, 'Save contact');
    await captureText(page, 'No one on Letterlock has this address.', 'add-error');
    await dismissSheet(page);
    await clickButton(page, 'Back');
    await openFromDrawer(page, 'Settings');
    await clickButton(page, 'Who can message me');
    await captureText(page, /Applies to new chats/, 'privacy');
    await page.getByRole('radio', { name: 'Contacts' }).click();
    await clickButton(page, 'Blocked addresses');
    await captureText(page, 'No one is blocked', 'blocked-empty');
    await clickButton(page, 'Block an address');
    await page.getByLabel('Address', { exact: true }).fill('not an address');
    await clickButton(page, 'Block');
    await captureText(page, /^Enter a username/, 'block-error');
});

test('long names, a key change and blocks', async ({ page }) => {
    const [owner, peer] = await signUpDevices(2);
    await addContact(owner.session, { addressText: peer.address, name: LONG_NAME });
    await addContact(owner.session, { addressText: 'layla@example.org', name: 'ليلى حداد 🌿' });
    await blockAddress(owner.session, 'layla@example.org');
    await blockAddress(owner.session, 'unbeatable.weekly.offers@newsletter.prizedraw.example');
    await synchronizeDevices(owner);
    await replaceServerKeys(peer);

    await openSignedInApp(page, owner);
    await openFromDrawer(page, 'Contacts');
    await clickButton(page, LONG_NAME);
    await clickButton(page, 'Safety number');
    await captureText(page, /This number is new/, 'safety-number-changed');
    await clickButton(page, 'Back');
    await captureText(page, /Nothing you write is sent to them until you accept/, 'contact-key-changed');
    await clickButton(page, 'Edit name');
    await captureText(page, 'Only you see this name.', 'edit-name');
    await clickButton(page, 'Cancel');
    await clickButton(page, 'Back');
    await captureText(page, 'layla@example.org', 'list-long-names');
    await page.getByPlaceholder('Search contacts').fill('zeppelin');
    await captureText(page, 'No one found', 'list-no-matches');
    await clickButton(page, 'Back');
    await openFromDrawer(page, 'Settings');
    await clickButton(page, 'Blocked addresses');
    await captureText(page, 'layla@example.org', 'blocked');
});

test('a username of the maximum length', async ({ page }) => {
    await openSignedInApp(page, await signUpDevice({ username: createUsername('maximiliane.hohenberg') }));
    await openFromDrawer(page, 'My QR code');
    await captureText(page, /Someone who scans this/, 'my-code-long-username');
});

test('a scanner whose camera fails', async ({ page }) => {
    const [owner, peer] = await signUpDevices(2);
    await addContact(owner.session, { addressText: peer.address, name: 'Jonas Lind' });
    await synchronizeDevices(owner);
    await openSignedInApp(page, owner);
    await openFromDrawer(page, 'Contacts');
    await clickButton(page, 'Jonas Lind');
    await clickButton(page, 'Safety number');
    await failNextCameraStart(page);
    await clickButton(page, 'Scan their code');
    await captureText(page, 'The camera didn’t start', 'safety-scan-failed');

    await openApp(page);
    await openFromDrawer(page, 'My QR code');
    await failNextCameraStart(page);
    await clickButton(page, 'Scan a code');
    await captureText(page, 'Try the camera again', 'scan-failed');
});

test('a failed contacts query', async ({ page }) => {
    const failStatements = await interceptDatabase(page);
    await openSignedInApp(page, await signUpDevice());
    await clickButton(page, 'Open menu');
    await failStatements(/SELECT .*FROM contacts/);
    await clickButton(page, 'Contacts');
    await captureText(page, 'That didn’t load', 'list-error');
});

test('a failed safety number query', async ({ page }) => {
    const failStatements = await interceptDatabase(page);
    await openSignedInApp(page);
    await openFromDrawer(page, 'Contacts');
    await clickButton(page, 'Jonas Lind');
    await page.getByRole('button', { name: 'Safety number' }).waitFor();
    await failStatements(/SELECT .*FROM records/);
    await clickButton(page, 'Safety number');
    await captureText(page, 'That didn’t load', 'safety-number-error');
});

test('a failed query of one contact', async ({ page }) => {
    const [robin] = await signUpContacts('Robin Vale', 'Jonas Lind');
    const failStatements = await interceptDatabase(page);
    await openSignedInApp(page, robin);
    await openFromDrawer(page, 'Contacts');
    await page.getByRole('button', { name: 'Jonas Lind' }).waitFor();
    await failStatements(/LEFT JOIN keyChanges/);
    await clickButton(page, 'Jonas Lind');
    await captureText(page, 'That didn’t load', 'contact-error');
});

test('pending queries', async ({ page }) => {
    const [robin] = await signUpContacts('Robin Vale', 'Jonas Lind');
    await interceptDatabase(page);
    await openSignedInApp(page, robin);
    await clickButton(page, 'Open menu');
    const releaseListQuery = await holdStatements(page, /SELECT address FROM contacts/);
    await clickButton(page, 'Contacts');
    await captureLoading(page, 'list-loading');
    await releaseListQuery();

    await page.getByRole('button', { name: 'Jonas Lind' }).waitFor();
    const releasePersonQuery = await holdStatements(page, /LEFT JOIN keyChanges/);
    await clickButton(page, 'Jonas Lind');
    await captureLoading(page, 'contact-loading');
    await releasePersonQuery();

    await page.getByRole('button', { name: 'Safety number' }).waitFor();
    await holdStatements(page, /SELECT .*FROM records/);
    await clickButton(page, 'Safety number');
    await captureLoading(page, 'safety-number-loading');
});

test('offline', async ({ page }) => {
    await openSignedInApp(page);
    await openFromDrawer(page, 'Contacts');
    await page.getByRole('button', { name: 'Jonas Lind' }).waitFor();
    await page.context().setOffline(true);
    await captureText(page, /^You’re offline/, 'list-offline');
    await clickButton(page, 'Jonas Lind');
    await captureText(page, 'Open chat', 'contact-offline');
});

test('a failed query of the own code', async ({ page }) => {
    const failStatements = await interceptDatabase(page);
    await openSignedInApp(page, await signUpDevice());
    await clickButton(page, 'Open menu');
    await failStatements(/FROM keyChanges/);
    await clickButton(page, 'My QR code');
    await captureText(page, 'That didn’t load', 'my-code-error');
});
