import { expect, test } from '../support/browser';
import { listSentMessages } from '../support/chat';
import { readPlaintext } from '../support/files';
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
