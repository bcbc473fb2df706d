import { Share } from 'react-native';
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

export function createSharing() {
    return {
        openFile,
        shareFile: ({ path, contentType }) => shareAsync(convertPathToUri(path), { mimeType: contentType }),
        shareText: text => Share.share({ message: text }),
    };
}
