import { blockAddress } from '~/global/contacts/blocking';
import { addContact } from '~/global/contacts/contacts';
import { confirmSafetyNumber, getSafetyNumber } from '~/global/contacts/verification';

const NAMES = { robin: 'Robin Vale', mara: 'Mara Okafor', jonas: 'Jonas Lind' };

export async function seedContacts(sessions) {
    for (const ownerKey of Object.keys(NAMES)) {
        for (const [contactKey, name] of Object.entries(NAMES).filter(([key]) => key !== ownerKey)) {
            await addContact(sessions[ownerKey], { addressText: sessions[contactKey].address, name });
        }
    }
    const { robin, jonas } = sessions;
    await addContact(robin, { addressText: 'ines.duarte@example.org', name: 'Inês Duarte' });
    await confirmSafetyNumber(robin, jonas.address, await getSafetyNumber(jonas, robin.address));
    await blockAddress(robin, 'offers@prizedraw.example');
}
