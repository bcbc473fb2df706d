import { getAccountDirectories } from '~/global/session/accountStorage';

export function getFileDirectories({ services }) {
    const { documents, cache } = getAccountDirectories(services.fileSystem);
    return {
        /** Ciphertext that may exist nowhere else. */
        kept: `${documents}/files`,
        /** Ciphertext that can be downloaded again. */
        cached: `${cache}/files`,
        /** Incomplete ciphertext. */
        partial: `${cache}/partial`,
        /** Plaintext. */
        temporary: `${cache}/temporary`,
    };
}
