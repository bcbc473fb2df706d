import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

const describeFile = async ({ path, contentType }) => ({
    fileName: basename(path),
    contentType,
    bytes: await readFile(path),
});

export function createSharing() {
    const openedFiles = [];
    const sharedFiles = [];
    const sharedTexts = [];

    return {
        async openFile(file) {
            openedFiles.push(await describeFile(file));
            return true;
        },
        async shareFile(file) {
            sharedFiles.push(await describeFile(file));
        },
        async shareText(text) {
            sharedTexts.push(text);
        },
        openedFiles,
        sharedFiles,
        sharedTexts,
    };
}
