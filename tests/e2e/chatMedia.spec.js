import { expect, test } from '../support/browser';
import { listSentMessages } from '../support/chat';
import { readPlaintext } from '../support/files';
import { createSampleVoice, sendMedia } from '../support/media';
import { clickButton } from '../support/playwright/forms';
import { attachPhotos, holdRecordButton, openNewChat } from '../support/playwright/media';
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
