import { randomBytes } from 'node:crypto';
import { zipSync } from 'fflate';

import { importPickedFiles } from '~/global/vault/imports';
import { openNoteEditor } from '~/global/vault/noteEditor';
import { createVault } from '~/global/vault/passwords';

import { drawSamplePhoto } from '../fakes/sampleMedia';

export const SEED_VAULT_PASSWORD = 'quiet-harbour-77';

async function addNote(session, title, lines) {
    const editor = await openNoteEditor(session);
    editor.update({ title, text: lines.join('\n') });
    await editor.close();
}

function addFile(session, fileName, contentType, bytes) {
    session.services.filePickers.queueSelection([{ fileName, contentType, bytes }]);
    return importPickedFiles(session, 'documents');
}

export async function seedVault({ robin }) {
    await createVault(robin, SEED_VAULT_PASSWORD);
    await addFile(robin, 'tax-2025.zip', 'application/zip', zipSync({ 'receipts.bin': randomBytes(1_300_000) }));
    await addFile(
        robin,
        'meter-readings.csv',
        'text/csv',
        Buffer.from('month,gas,electricity\nNovember,4182,20871\nDecember,4306,21140\n'),
    );
    await addNote(robin, 'Insurance policy numbers', [
        'Home contents: HC-2291-0457',
        'Travel: TR-88410-C',
        'Bicycle: BK-10394',
    ]);
    await addFile(
        robin,
        'cabin-view.jpg',
        'image/jpeg',
        await drawSamplePhoto({ width: 900, height: 1200, variantIndex: 1 }),
    );
    await addFile(robin, 'ridge-at-sunrise.jpg', 'image/jpeg', await drawSamplePhoto({ width: 1200, height: 900 }));
    await addNote(robin, 'Questions for the solicitor', [
        '1. Does clause 7 let the landlord keep the deposit for ordinary wear?',
        '2. Who pays for the inventory check?',
        '3. Can we give notice before month six?',
        '',
        'Call on Thursday after 14:00.',
    ]);
}
