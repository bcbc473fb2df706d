import { Mutex } from 'async-mutex';

import { getFileDirectories } from './directories';
import { removeTemporaryFiles } from './temporaryFiles';

export const filesFeature = {
    extendSession: () => ({
        files: {
            mutex: new Mutex(),
            transfers: new Map(),
            downloads: new Map(),
            storageKeysByDecryptedPath: new Map(),
            thumbnailReads: new Map(),
            isPickerOpen: false,
        },
    }),
    async start(session) {
        // A killed process leaves both directories behind.
        await removeTemporaryFiles(session);
        await session.services.fileSystem.remove(getFileDirectories(session).partial);
        session.onClose(() => removeTemporaryFiles(session));
        session.onClose(() => session.files.thumbnailReads.clear());
    },
};
