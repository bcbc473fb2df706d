import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import QuickCrypto from 'react-native-quick-crypto';

import { createCryptoService } from './createCryptoService';

export const crypto = createCryptoService(QuickCrypto, {
    encodeBase64: bytes => fromByteArray(bytes),
    decodeBase64: text => toByteArray(text),
    encodeUtf8: text => new Uint8Array(QuickCrypto.stringToBuffer(text, 'utf8')),
    decodeUtf8: bytes => QuickCrypto.bufferToString(QuickCrypto.toArrayBuffer(bytes), 'utf8'),
});
