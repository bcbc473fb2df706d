import { errorCodes, pick, saveDocuments } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { convertPathToUri } from './fileUri';

function ignoreCancellation(error) {
    if (error.code !== errorCodes.OPERATION_CANCELED) {
        throw error;
    }
    return [];
}

function describeAssets({ assets = [], errorCode, errorMessage }) {
    if (errorCode) {
        throw new Error(`Image picker failed with ${errorCode}: ${errorMessage}`);
    }
    return assets.map(({ uri, fileName, type, fileSize }) => ({ uri, fileName, contentType: type, sizeBytes: fileSize }));
}

async function pickDocuments({ limit }) {
    const documents = await pick({ allowMultiSelection: limit !== 1 }).catch(ignoreCancellation);
    return documents.map(({ uri, name, type, size }) => ({ uri, fileName: name, contentType: type, sizeBytes: size }));
}

async function pickFromLibrary(mediaType, { limit }) {
    // `compatible` makes iOS convert HEIC to JPEG, and HEVC to H.264.
    const options = { mediaType, selectionLimit: limit, assetRepresentationMode: 'compatible' };
    return describeAssets(await launchImageLibrary(options));
}

async function takePhoto() {
    return describeAssets(await launchCamera({ mediaType: 'photo', saveToPhotos: false }));
}

/** Resolves with false when the user cancels. */
async function saveFile({ path, fileName, contentType }) {
    const options = { sourceUris: [convertPathToUri(path)], fileName, mimeType: contentType, copy: true };
    const [result] = await saveDocuments(options).catch(ignoreCancellation);
    if (result?.error) {
        throw new Error(`saveDocuments failed: ${result.error}`);
    }
    return result !== undefined;
}

export function createFilePickers() {
    return {
        pickDocuments,
        pickPhotos: options => pickFromLibrary('photo', options),
        pickVideos: options => pickFromLibrary('video', options),
        takePhoto,
        saveFile,
    };
}
