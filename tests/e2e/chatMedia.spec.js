import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { MAX_FILE_BYTES } from '~/global/files/limits';
import { listVaultItems } from '~/global/vault/items';
import { createVault } from '~/global/vault/passwords';

import { expect, test } from '../support/browser';
import { listSentMessages } from '../support/chat';
import { readPlaintext } from '../support/files';
import { createSampleFile, createSampleVoice, sendMedia } from '../support/media';
import { failNextCameraStart } from '../support/playwright/faults';
import { clickButton } from '../support/playwright/forms';
import { longPress } from '../support/playwright/gestures';
import { attachFiles, attachPhotos, holdRecordButton, openNewChat } from '../support/playwright/media';
import { KEY_DERIVATION_TIMEOUT_MS } from '../support/playwright/vault';
import { VAULT_PASSWORD } from '../support/vault';
import { waitUntil } from '../support/waitUntil';

const JPEG_SIGNATURE = 'ffd8ff';
const WEBM_SIGNATURE = '1a45df';

function waitForMessage({ peer, conversationId }, kind) {
    return waitUntil(async () => (await listSentMessages(peer, conversationId)).find(message => message.kind === kind));
}

/** Decryption authenticates the whole file, so a readable signature means that it arrived intact. */
async function readSignature({ peer }, file) {
    return (await readPlaintext(peer.session, file)).toString('hex', 0, 3);
}

/** Runs in the page. Closes the connection of the next upload once half is sent, and then resolves. */
function interruptNextUpload() {
    const { fileTransfer } = window.services;
    const { upload } = fileTransfer;
    const controller = new AbortController();
    fileTransfer.upload = request => {
        fileTransfer.upload = upload;
        return upload({
            ...request,
            signal: controller.signal,
            onProgress: fraction => fraction >= 0.5 && controller.abort(),
        });
    };
    return new Promise(resolve => controller.signal.addEventListener('abort', () => resolve()));
}

test('a double tap on Send starts no recording', async ({ page }) => {
    await openNewChat(page);
    await page.getByRole('textbox', { name: 'Message', exact: true }).fill('On my way');

    await page.getByRole('button', { name: 'Send', exact: true }).dblclick({ delay: 40 });

    await expect(page.getByRole('button', { name: 'Record voice message' })).toBeEnabled();
    await expect(page.getByLabel('Recording', { exact: true })).toBeHidden();
});

test("a double tap on the photo review's Send starts no recording", async ({ page }) => {
    await openNewChat(page);
    await attachPhotos(page, 1);

    await page.getByRole('button', { name: 'Send photo' }).dblclick({ delay: 100 });

    await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Record voice message' })).toBeEnabled();
});

test('sliding cancels a voice message, and releasing sends one that plays', async ({ page }) => {
    const chat = await openNewChat(page);
    await holdRecordButton(page);
    await page.mouse.move(150, 810, { steps: 5 });
    await page.mouse.up();
    await expect(page.getByText('Slide to cancel')).toBeHidden();

    await holdRecordButton(page);
    await page.mouse.up();

    const { files, position } = await waitForMessage(chat, 'voice');
    expect(position).toBe(2);
    expect(await readSignature(chat, files[0])).toBe(WEBM_SIGNATURE);
    const playbackEnd = page.evaluate(
        () => new Promise(resolve => document.addEventListener('ended', () => resolve(true), true)),
    );
    await clickButton(page, 'Play voice message');
    expect(await playbackEnd).toBe(true);
});

test('sliding up keeps recording after the release', async ({ page }) => {
    await openNewChat(page);
    await holdRecordButton(page);

    await page.mouse.move(360, 700, { steps: 5 });
    await page.mouse.up();

    await expect(page.getByRole('button', { name: 'Stop and listen' })).toBeVisible();
});

test('dragging the waveform seeks', async ({ page }) => {
    const { peer, conversationId } = await openNewChat(page);
    await sendMedia(peer, conversationId, { kind: 'voice', files: [await createSampleVoice(peer.session, 10_000)] });
    const slider = page.getByRole('slider', { name: 'Playback position' });
    await slider.hover({ position: { x: 2, y: 10 } });
    const { x, y, width } = await slider.boundingBox();

    await page.mouse.down();
    await page.mouse.move(x + width * 0.71, y + 10, { steps: 10 });
    await page.mouse.up();

    await expect(page.getByText('0:07 / 0:10')).toBeVisible();
});

test('a 10-photo album arrives with its caption and opens in the viewer', async ({ page }) => {
    const chat = await openNewChat(page);
    await attachPhotos(page, 10);
    await page.getByRole('textbox', { name: 'Add a caption' }).fill('The whole ridge');

    await clickButton(page, 'Send 10 photos');

    const { files, text } = await waitForMessage(chat, 'album');
    await chat.peer.session.media.downloadTask.run();
    expect(text).toBe('The whole ridge');
    expect(await Promise.all(files.map(file => readSignature(chat, file)))).toEqual(Array(10).fill(JPEG_SIGNATURE));
    await clickButton(page, 'Photo 9 of 10');
    await expect(page.getByRole('img', { name: 'ridge-9.jpg' })).toBeInViewport();
});

test('a received file that is saved to the vault opens on another device', async ({ page }) => {
    const { owner, peer, conversationId } = await openNewChat(page, chat => createVault(chat.owner.session, VAULT_PASSWORD));
    const file = { fileName: 'Permit.pdf', contentType: 'application/pdf', bytes: randomBytes(1_200_000) };
    await sendMedia(peer, conversationId, { kind: 'file', files: [await createSampleFile(peer.session, file)] });
    await longPress(page.getByRole('button', { name: /^Permit/ }));

    await clickButton(page, 'Save to vault');
    await page.getByLabel('Vault password', { exact: true }).fill(VAULT_PASSWORD);
    await clickButton(page, 'Save');

    await expect(page.getByText('Saved to your vault')).toBeVisible({ timeout: KEY_DERIVATION_TIMEOUT_MS });
    const item = await waitUntil(async () => (await listVaultItems(owner.session))[0]);
    expect(file.bytes.equals(await readPlaintext(owner.session, item.file))).toBe(true);
});

test('a 100 MB file whose upload is interrupted halfway arrives intact', async ({ page }) => {
    const chat = await openNewChat(page);
    const bytes = randomBytes(MAX_FILE_BYTES);
    const filePath = test.info().outputPath('backup.bin');
    await writeFile(filePath, bytes);
    await attachFiles(page, 'File', filePath);

    await Promise.all([page.evaluate(interruptNextUpload), clickButton(page, 'Send')]);

    const { files } = await waitForMessage(chat, 'file');
    expect(bytes.equals(await readPlaintext(chat.peer.session, files[0]))).toBe(true);
});

test('Retry restarts a camera that failed', async ({ page }) => {
    await openNewChat(page);
    await failNextCameraStart(page);
    await clickButton(page, 'Camera');

    await clickButton(page, 'Retry');

    await expect(page.locator('video')).toHaveJSProperty('paused', false);
});
