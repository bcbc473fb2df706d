import { createDraft } from '~/global/compose/draft';
import { createDraftHandle, saveDraft } from '~/global/compose/drafts';
import { encryptFile } from '~/global/files/encryption';
import { createTemporaryFile } from '~/global/files/temporaryFiles';

const INVENTORY = 'Room,Item,Condition\nKitchen,Oven,Good\nKitchen,Fridge,Scratched door\nHall,Keys,One set of two\n';

export async function seedCompose({ robin, mara, jonas }) {
    const inventoryFile = await createTemporaryFile(robin, {
        fileName: 'inventory.csv',
        contentType: 'text/csv',
        bytes: Buffer.from(INVENTORY),
    });
    const drafts = [
        createDraft({
            to: [{ name: 'Jonas Lind', address: jonas.address }],
            subject: 'Packing list for the cabin',
            text: 'I can bring the stove and the coffee. Do you still have',
        }),
        createDraft({
            to: [{ name: 'Mara Okafor', address: mara.address }],
            cc: [{ name: '', address: 'office@lettings.example' }],
            subject: 'Keys and meter readings',
            bodyHtml:
                '<p>Hi Mara,</p><br><p>Two things before <b>Saturday</b>:</p>' +
                '<ul><li>collect the second set of keys</li><li>photograph both meters</li></ul>',
            attachments: [await encryptFile(robin, inventoryFile)],
        }),
    ];
    for (const draft of drafts) {
        await saveDraft(robin, createDraftHandle(robin), draft);
    }
}
