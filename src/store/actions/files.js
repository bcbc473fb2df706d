import * as encryption from '~/global/files/encryption';
import * as localFiles from '~/global/files/localFiles';
import * as picking from '~/global/files/picking';
import * as temporaryFiles from '~/global/files/temporaryFiles';
import * as transfers from '~/global/files/transfers';

import { createSessionThunk } from '../createSessionThunk';

export const pickFiles = createSessionThunk(picking.pickFiles);
export const adoptTemporaryFile = createSessionThunk(temporaryFiles.adoptTemporaryFile);
export const decryptFile = createSessionThunk(encryption.decryptFile);
export const cancelTransfer = createSessionThunk(transfers.cancelTransfer);
export const clearFileCache = createSessionThunk(localFiles.clearFileCache);

/** Components dispatch this on unmount, which can follow the end of the session that already removed `file`. */
export function removeTemporaryFile(file) {
    return async (dispatch, getState, { sessionHolder }) => {
        const session = sessionHolder.findSession();
        if (session) {
            await temporaryFiles.removeTemporaryFile(session, file);
        }
    };
}
