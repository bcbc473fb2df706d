import { reportCapture } from '~/global/media/captureNotices';

import { captureScreen, expect, test } from '../support/browser';
import { sendText } from '../support/chat';
import { backdateUploads, createSampleFile, createSampleVoice, sendMedia, sendPhotos } from '../support/media';
import { failNextCameraStart } from '../support/playwright/faults';
import { captureText, clickButton, dismissSheet } from '../support/playwright/forms';
import { longPress } from '../support/playwright/gestures';
import { attachFiles, attachPhotos, holdRecordButton, openNewChat, waitForRecording } from '../support/playwright/media';

const size = { width: 400, height: 300 };

async function captureButton(page, buttonName, name) {
    await expect(page.getByRole('button', { name: buttonName }).last()).toBeEnabled();
    await captureScreen(page, name);
}

/** The review draws a thumbnail for each photo, and the selected photo twice. */
function waitForImages(page, imageCount) {
    return expect(page.locator('img[src^="blob:"], img[src^="data:image/jpeg"]')).toHaveCount(imageCount);
}

/** Runs in the page. Resolves to the bytes of a short video from the browser's test camera. */
async function recordVideo() {
    const recorder = new MediaRecorder(await navigator.mediaDevices.getUserMedia({ video: true }));
    recorder.start(1000);
    const { data } = await new Promise(resolve => recorder.addEventListener('dataavailable', resolve));
    recorder.stream.getTracks().forEach(track => track.stop());
    return [...new Uint8Array(await data.arrayBuffer())];
}

test('received media', async ({ page }) => {
    const { peer, conversationId } = await openNewChat(page, async chat => {
        await sendPhotos(chat.peer, chat.conversationId);
        await backdateUploads(chat.peer);
    });
    const route = { fileName: 'Ridge loop.pdf', contentType: 'application/pdf', bytes: Buffer.alloc(184_000) };
    await sendPhotos(peer, conversationId, { photoCount: 2, size, text: 'Worth the early start' });
    await sendMedia(peer, conversationId, { kind: 'file', files: [await createSampleFile(peer.session, route)] });
    await sendMedia(peer, conversationId, { kind: 'voice', files: [await createSampleVoice(peer.session, 42_000)] });
    await sendPhotos(peer, conversationId, { size, viewOnce: true, text: 'Just between us' });
    await expect(page.getByRole('button', { name: 'View photo once' })).toBeVisible();
    await page.getByRole('slider', { name: 'Playback position' }).click();
    await clickButton(page, 'Play voice message');
    await clickButton(page, 'Pause voice message');
    await clickButton(page, 'Playback speed 1×');
    await captureText(page, '1.5×', 'bubbles');

    await longPress(page.getByRole('button', { name: /^Ridge loop/ }));
    await captureButton(page, 'Save to vault', 'file-menu');
    await dismissSheet(page);
    await clickButton(page, 'Photo 1 of 2');
    await expect(page.getByRole('img', { name: /\.jpg$/ }).first()).toBeVisible();
    await captureButton(page, 'Share', 'viewer');
    await clickButton(page, 'Close');
    await clickButton(page, 'View photo once');
    await captureText(page, 'Just between us', 'view-once');
    await clickButton(page, 'Close');
    await sendPhotos(peer, conversationId, { photoCount: 10, size });
    await expect(page.getByRole('button', { name: 'Photo 1 of 10' }).locator('img')).toHaveCount(2);
    await captureScreen(page, 'album');
});

test('voice recording and timer', async ({ page }) => {
    const { owner, peer, conversationId } = await openNewChat(page);
    await holdRecordButton(page);
    await captureText(page, 'Slide to cancel', 'voice-holding');
    await page.mouse.up();
    await expect(page.getByRole('button', { name: 'Play voice message' })).toBeVisible();
    await clickButton(page, 'Record voice message');
    await waitForRecording(page);
    await captureButton(page, 'Stop and listen', 'voice-locked');
    await clickButton(page, 'Stop and listen');
    await expect(page.getByRole('slider')).toHaveCount(2);
    await captureScreen(page, 'voice-preview');
    await clickButton(page, 'Back');
    await captureText(page, 'Discard this recording?', 'voice-discard');
    await clickButton(page, 'Cancel');
    await clickButton(page, 'Discard recording');

    await clickButton(page, 'Disappearing messages: Off');
    await captureText(page, '1 hour', 'timer-sheet');
    await page.getByRole('radio', { name: '1 hour' }).click();
    await sendPhotos(owner, conversationId, { viewOnce: true });
    await reportCapture(peer.session, await sendText(owner, conversationId, 'Gate code 4821', { expiresAfterSec: 3600 }));
    await captureText(page, 'Jonas Lind tried to take a screenshot', 'timer');
    await attachFiles(page, 'File', {
        name: 'Lease agreement.pdf',
        mimeType: 'application/pdf',
        buffer: Buffer.alloc(92_000),
    });
    await captureButton(page, 'Send without timer', 'file-without-timer');
});

test('album grids', async ({ page }) => {
    const { peer, conversationId } = await openNewChat(page);
    for (const photoCounts of [
        [1, 4],
        [5, 6],
        [7, 8],
    ]) {
        for (const photoCount of photoCounts) {
            await sendPhotos(peer, conversationId, { photoCount, size: { width: 200, height: 150 } });
            const lastTile = page.getByRole('button', { name: `Photo ${photoCount} of ${photoCount}` });
            await expect(lastTile.locator('img').first()).toBeVisible();
        }
        await expect(page.getByRole('button', { name: 'Cancel download' })).toHaveCount(0);
        await captureScreen(page, `albums-of-${photoCounts.join('-and-')}`);
    }
});

test('media that cannot be downloaded or shown', async ({ page }) => {
    const { peer, conversationId } = await openNewChat(page);
    const sendFile = async file =>
        sendMedia(peer, conversationId, { kind: 'file', files: [await createSampleFile(peer.session, file)] });
    await sendFile({ fileName: 'Summit.mkv', contentType: 'video/x-matroska', bytes: Buffer.alloc(2000) });
    await clickButton(page, /^Summit.*left$/);
    await captureText(page, 'Open in another app', 'video-error');
    await clickButton(page, 'Close');

    await page.route('**/media/*', route => route.abort());
    await sendPhotos(peer, conversationId, { photoCount: 2 });
    await sendFile({
        fileName: 'تقرير المسار الجبلي الكامل لشهر يناير.pdf',
        contentType: 'application/pdf',
        bytes: Buffer.alloc(184_000),
    });
    await sendPhotos(peer, conversationId, { viewOnce: true });
    await clickButton(page, 'View photo once');
    await captureButton(page, 'Retry', 'view-once-error');
    await clickButton(page, 'Close');
    await clickButton(page, /\.pdf.*left$/);
    await page.evaluate(() => {
        window.services.screenCapture.block = () => Promise.reject(new Error('No key window'));
    });
    await sendText(peer, conversationId, 'Gate code 4821', { expiresAfterSec: 3600 });
    await expect(page.getByText(/couldn’t block screenshots/)).toBeVisible();
    await captureButton(page, /Queued$/, 'unavailable');
});

test('sending photos and files', async ({ page }) => {
    await openNewChat(page);
    await clickButton(page, 'Attach');
    await captureText(page, 'Video', 'attach-sheet');
    await clickButton(page, /^Camera/);
    await captureButton(page, 'Take photo', 'camera');
    await clickButton(page, 'Take photo');
    await page.getByRole('switch', { name: 'View once' }).click();
    await waitForImages(page, 3);
    await captureButton(page, 'Send photo', 'review-view-once');
    await clickButton(page, 'Send photo');

    await attachPhotos(page, 4);
    await expect(page.getByRole('button', { name: 'Send 4 photos' })).toBeEnabled();
    await clickButton(page, 'Remove photo');
    await expect(page.getByRole('button', { name: 'Send 3 photos' })).toBeEnabled();
    await waitForImages(page, 5);
    await captureScreen(page, 'review');
    await clickButton(page, 'Close');
    await captureText(page, 'Discard these photos?', 'review-discard');
    await clickButton(page, 'Cancel');
    await clickButton(page, 'Send 3 photos');

    const buffer = Buffer.from(await page.evaluate(recordVideo));
    await attachFiles(page, 'Video', { name: 'Summit.webm', mimeType: 'video/webm', buffer });
    await captureText(page, 'Send this file?', 'file-confirmation');
    await clickButton(page, 'Send');
    await captureButton(page, /^Summit/, 'sent');
    await clickButton(page, /^Summit/);
    await page.waitForFunction(() => document.querySelector('video')?.ended);
    await captureScreen(page, 'video');
});

test('denied permissions and a running upload', async ({ page }) => {
    await openNewChat(page);
    await page.evaluate(() => {
        const { audioRecorder, camera, fileTransfer } = window.services;
        const deniedPermission = { getPermission: async () => 'denied', requestPermission: async () => 'denied' };
        Object.assign(audioRecorder, deniedPermission);
        Object.assign(camera, deniedPermission);
        fileTransfer.upload = ({ onProgress }) => new Promise(() => onProgress(0.6));
    });
    await attachFiles(page, 'File', {
        name: 'Trail survey.zip',
        mimeType: 'application/zip',
        buffer: Buffer.alloc(250_000),
    });
    await clickButton(page, 'Send');
    await captureButton(page, /Uploading 60%/, 'uploading');
    await clickButton(page, 'Record voice message');
    await captureText(page, 'Microphone is off', 'microphone-denied');
    await clickButton(page, 'Cancel');
    await clickButton(page, 'Camera');
    await expect(page.getByText(/needs camera access/)).toBeVisible();
    await captureScreen(page, 'camera-denied');
});

test('a photo camera that fails', async ({ page }) => {
    await openNewChat(page);
    await failNextCameraStart(page);
    await clickButton(page, 'Camera');
    await captureButton(page, 'Retry', 'camera-failed');
});

test('encrypting a large file', async ({ page }) => {
    await openNewChat(page);
    await page.evaluate(() => {
        const readBytes = async (offset, length) => (offset < 2 ** 22 ? new Uint8Array(length) : new Promise(() => {}));
        window.services.fileSystem.openReader = async () => ({ sizeBytes: 7_000_000, readBytes, close: async () => {} });
    });
    await attachFiles(page, 'File', {
        name: 'Trail survey.zip',
        mimeType: 'application/zip',
        buffer: Buffer.alloc(7_000_000),
    });
    await clickButton(page, 'Send');
    await captureText(page, 'Encrypting file', 'file-encrypting');
});

test('notifications', async ({ page }) => {
    // Headless Chromium denies notifications without a prompt.
    await page.addInitScript(() => {
        let permission = 'default';
        Object.defineProperty(Notification, 'permission', { get: () => permission });
        Notification.requestPermission = async () => (permission = 'granted');
    });
    await openNewChat(page);
    await clickButton(page, 'Back');
    await clickButton(page, 'Get notified of new messages');
    await captureText(page, 'Turn on notifications?', 'notification-prompt');
    await clickButton(page, 'Turn on');
    await clickButton(page, 'Open menu');
    await clickButton(page, 'Settings');
    await page.getByText('New chat messages').evaluate(element => element.scrollIntoView({ block: 'center' }));
    await captureScreen(page, 'notification-settings');
    await clickButton(page, /^Preview/);
    await captureText(page, 'Sender and text', 'notification-content');
});
