import { getImageMetaData, Image } from 'react-native-compressor';
import { toByteArray } from 'react-native-quick-base64';

import { convertPathToUri } from './fileUri';

/** Returns upright JPEG bytes that fit `maxDimension`. On iOS they still hold the source's EXIF. */
async function encodeJpeg({ path, maxDimension, quality }) {
    const uri = convertPathToUri(path);
    // On iOS `compress` raises an uncatchable NSException for an undecodable image, whereas this call rejects.
    await getImageMetaData(uri);
    const base64 = await Image.compress(uri, {
        // `manual` would scale small images up.
        compressionMethod: 'auto',
        maxWidth: maxDimension,
        maxHeight: maxDimension,
        quality,
        output: 'jpg',
        // With `uri` output the library returns the unprocessed source whenever that is smaller.
        returnableOutputType: 'base64',
    });
    const removeLineBreaks = true;
    return toByteArray(base64, removeLineBreaks);
}

export function createImageProcessor() {
    return { encodeJpeg };
}
