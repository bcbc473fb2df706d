import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';

import { useDecryptedUri } from '~/components/files/useDecryptedUri';
import { useReadThumbnailQuery } from '~/store/queries/files';

function ImageLayer({ uri, contentFit }) {
    // The image cache would keep a plaintext copy on disk.
    return uri && <Image source={{ uri }} cachePolicy="none" contentFit={contentFit} style={StyleSheet.absoluteFill} />;
}

/** Fills its parent with `thumbnail`, and over it with `photo`, as each is decrypted. Both are optional file references. */
export default function DecryptedImage({ thumbnail, photo, contentFit }) {
    const { currentData: thumbnailUri } = useReadThumbnailQuery(thumbnail, { skip: !thumbnail });
    const { uri: photoUri } = useDecryptedUri(photo);

    return (
        <>
            <ImageLayer uri={thumbnailUri} contentFit={contentFit} />
            <ImageLayer uri={photoUri} contentFit={contentFit} />
        </>
    );
}
