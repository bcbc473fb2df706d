import { useGetTransferQuery } from '~/store/queries/files';

/** Returns `{direction, progress}` while the file with `storageKey` is uploading or downloading, and null otherwise. */
export function useFileTransfer(storageKey) {
    return useGetTransferQuery(storageKey, { skip: !storageKey }).currentData ?? null;
}
