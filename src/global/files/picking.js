import { AppError } from '~/global/errors';

import { checkFileSize } from './errors';
import { MAX_FILE_BYTES } from './limits';
import { adoptTemporaryFile, removeTemporaryFile } from './temporaryFiles';

// The photo picker's value for an unlimited selection.
const NO_LIMIT = 0;

async function takePhoto({ camera, filePickers }) {
    if ((await camera.requestPermission()) !== 'granted') {
        throw new AppError('camera_denied', 'The camera permission is denied');
    }
    return filePickers.takePhoto();
}

const PICKERS = {
    documents: ({ filePickers }, limit) => filePickers.pickDocuments({ limit }),
    photos: ({ filePickers }, limit) => filePickers.pickPhotos({ limit }),
    videos: ({ filePickers }, limit) => filePickers.pickVideos({ limit }),
    camera: takePhoto,
};

/** The chat lock reads `isPickerOpen`, because a picker moves the app to the background on Android. */
async function openPicker({ files, services }, source, limit) {
    files.isPickerOpen = true;
    try {
        return await PICKERS[source](services, limit);
    } finally {
        files.isPickerOpen = false;
    }
}

/**
 * Opens the system picker for `source` and returns the selection as temporary files; empty if the user cancels.
 *
 * @param {'documents' | 'photos' | 'videos' | 'camera'} source
 */
export async function pickFiles(session, source, { limit = NO_LIMIT, maxSizeBytes = MAX_FILE_BYTES } = {}) {
    const selection = await openPicker(session, source, limit);
    const files = [];
    try {
        selection.forEach(selectedFile => checkFileSize(selectedFile, maxSizeBytes));
        // Document pickers and older Android photo pickers do not enforce `limit`.
        for (const selectedFile of limit === NO_LIMIT ? selection : selection.slice(0, limit)) {
            files.push(await adoptTemporaryFile(session, selectedFile));
            // An Android document provider can omit the size.
            checkFileSize(files.at(-1), maxSizeBytes);
        }
    } catch (error) {
        await Promise.all(files.map(file => removeTemporaryFile(session, file)));
        throw error;
    } finally {
        // The picker's plaintext copy of a refused file is outside the directories that sign-out removes.
        await Promise.all(
            selection.slice(files.length).map(({ uri }) => session.services.fileSystem.discardPickedFile(uri)),
        );
    }
    return files;
}
