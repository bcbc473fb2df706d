import { errorCodes, pick, saveDocuments } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { convertPathToUri } from './fileUri';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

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
    return assets.map(({ uri, fileName, type, fileSize }) => ({
        uri,
        fileName,
        // On iOS the library builds `type` from the file extension.
        contentType: type === 'image/jpg' ? 'image/jpeg' : type,
        sizeBytes: fileSize,
    }));
}

/** On Android the library copies each selected file to the cache directory two or three times, and reports one copy. */
async function removeUnreportedCopies(fileSystem, { assets = [] }) {
    for (const { name } of await fileSystem.listFiles(fileSystem.cacheDirectory)) {
        if (name.startsWith(ANDROID_COPY_PREFIX) && !assets.some(({ uri }) => uri.endsWith(name))) {
            await fileSystem.remove(`${fileSystem.cacheDirectory}/${name}`);
        }
    }
}

async function pickDocuments({ limit }) {
    const documents = await pick({ allowMultiSelection: limit !== 1 }).catch(ignoreCancellation);
    return documents.map(({ uri, name, type, size }) => ({ uri, fileName: name, contentType: type, sizeBytes: size }));
}

async function pickFromLibrary(fileSystem, mediaType, { limit }) {
    // `compatible` makes iOS convert HEIC to JPEG, and HEVC to H.264.
    const options = { mediaType, selectionLimit: limit, assetRepresentationMode: 'compatible' };
    const response = await launchImageLibrary(options);
    await removeUnreportedCopies(fileSystem, response);
    return describeAssets(response);
}

async function takePhoto() {
    const photos = describeAssets(await launchCamera({ mediaType: 'photo', saveToPhotos: false }));
    // The library's `fileName` is a UUID.
    return photos.map(photo => ({ ...photo, fileName: 'photo.jpg' }));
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

export function createFilePickers(fileSystem) {
    return {
        pickDocuments,
        pickPhotos: options => pickFromLibrary(fileSystem, 'photo', options),
        pickVideos: options => pickFromLibrary(fileSystem, 'video', options),
        takePhoto,
        saveFile,
    };
}
