import { Platform, Share } from 'react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { convertPathToUri } from './fileUri';

/** Opens Quick Look on iOS or a viewer app on Android. Resolves with false when nothing can show `contentType`. */
async function openFile({ path, contentType }) {
    const file = new File(convertPathToUri(path));
    const canPreview = await file.canPreview({ mimeType: contentType });
    if (canPreview) {
        await file.preview({ mimeType: contentType });
    }
    return canPreview;
}

function shareFile({ path, contentType }) {
    // iOS reads the type from the extension. Given a `mimeType`, the library shares `a.jpg` as a copy `a.jpg.jpeg` and keeps it.
    return shareAsync(convertPathToUri(path), Platform.OS === 'android' ? { mimeType: contentType } : {});
}

export function createSharing() {
    return {
        openFile,
        shareFile,
        shareText: text => Share.share({ message: text }),
    };
}
