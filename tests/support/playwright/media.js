import { drawSamplePhoto } from '../../../dev/fakes/sampleMedia';
import { createDirectChat, signUpContacts } from '../chat';
import { openChat, openChatsTab } from './chat';
import { clickButton } from './forms';

/** Opens the preview in a direct chat between two new accounts. `prepareChat` runs before the preview signs in. */
export async function openNewChat(page, prepareChat) {
    const [owner, peer] = await signUpContacts('Robin Vale', 'Jonas Lind');
    const chat = { owner, peer, conversationId: await createDirectChat(peer, owner, 'Made it to the top') };
    await prepareChat?.(chat);
    await openChatsTab(page, owner);
    await openChat(page, 'Jonas Lind');
    return chat;
}

/** Opens the attachment sheet's entry `sourceName`, and selects `files` in the picker. */
export async function attachFiles(page, sourceName, files) {
    await clickButton(page, 'Attach');
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: new RegExp(`^${sourceName}`) }).click();
    await (await fileChooser).setFiles(files);
}

export async function attachPhotos(page, photoCount) {
    async function createPhoto(_, variantIndex) {
        const buffer = Buffer.from(await drawSamplePhoto({ width: 400, height: 300, variantIndex }));
        return { name: `ridge-${variantIndex + 1}.jpg`, mimeType: 'image/jpeg', buffer };
    }

    await attachFiles(page, 'Photos', await Promise.all(Array.from({ length: photoCount }, createPhoto)));
}

/** Presses the microphone button and keeps it pressed for a second of recording. */
export async function holdRecordButton(page) {
    await page.getByRole('button', { name: 'Record voice message', disabled: false }).hover();
    await page.mouse.down();
    await waitForRecording(page);
}

export function waitForRecording(page) {
    return page
        .getByLabel('Recording', { exact: true })
        .locator('..')
        .getByText(/^0:(?!00)\d\d$/)
        .waitFor();
}
