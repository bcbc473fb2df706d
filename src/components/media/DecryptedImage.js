import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';

import { useDecryptedUri } from '~/components/files/useDecryptedUri';

/** Fills its parent with the image that the reference `file` names, once it is decrypted. */
export default function DecryptedImage({ file, contentFit }) {
    const { uri } = useDecryptedUri(file);

    // The image cache would keep a plaintext copy on disk.
    return uri && <Image source={{ uri }} cachePolicy="none" contentFit={contentFit} style={StyleSheet.absoluteFill} />;
}
