import { removeTemporaryFile } from '~/global/files/temporaryFiles';
import { reportBackgroundError } from '~/global/logger';

import { exportAliases } from './aliases';
import { exportChats } from './chats';
import { exportContacts } from './contacts';
import { exportMail } from './mail';
import { exportVault } from './vault';

const EXPORTERS = {
    mail: exportMail,
    chats: exportChats,
    contacts: exportContacts,
    aliases: exportAliases,
    vault: exportVault,
};

async function runExporter(session, category, options) {
    const { keepAwake } = session.services;
    const keepAwakeTag = `export/${category}`;
    // A screen that turns off suspends the app and, after 5 minutes, locks the vault.
    await keepAwake.activate(keepAwakeTag).catch(reportBackgroundError);
    try {
        if (session.sync.getProgress().isInitialSync) {
            await session.sync.fetchChanges();
        }
        return await EXPORTERS[category](session, options);
    } finally {
        await keepAwake.deactivate(keepAwakeTag).catch(reportBackgroundError);
    }
}

/**
 * Writes one category of the account's data as plaintext temporary files, which the caller removes. `files` is empty if the
 * category holds nothing, and `skippedCount` counts what could not be decrypted.
 *
 * @param {keyof EXPORTERS} category
 * @returns {Promise<{files: import('~/global/files/temporaryFiles').TemporaryFile[], skippedCount: number}>}
 */
export async function exportCategory(session, category, { signal, onProgress = () => {}, promptTexts } = {}) {
    const { files, skippedCount } = await runExporter(session, category, { signal, onProgress, promptTexts });
    await Promise.all(files.filter(file => file.sizeBytes === 0).map(file => removeTemporaryFile(session, file)));
    return { files: files.filter(file => file.sizeBytes > 0), skippedCount };
}
