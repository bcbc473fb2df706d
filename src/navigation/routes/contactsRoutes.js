import { parseContactCode } from '~/global/contacts/codes';
import BlockedAddressesScreen from '~/pages/contacts/BlockedAddressesScreen';
import ContactScreen from '~/pages/contacts/ContactScreen';
import ContactsScreen from '~/pages/contacts/ContactsScreen';
import MyCodeScreen from '~/pages/contacts/MyCodeScreen';
import SafetyNumberScreen from '~/pages/contacts/SafetyNumberScreen';
import ScanCodeScreen from '~/pages/contacts/ScanCodeScreen';
import ScanSafetyCodeScreen from '~/pages/contacts/ScanSafetyCodeScreen';

/** The system camera opens a contact code as a link. Any page can open a link, so this neither adds nor verifies. */
function resolveContactLink(url) {
    const contactCode = parseContactCode(url);
    return contactCode && { name: 'Contact', params: { address: contactCode.address } };
}

export const contactsRoutes = {
    screens: [
        { name: 'Contacts', component: ContactsScreen },
        { name: 'Contact', component: ContactScreen },
        { name: 'MyCode', component: MyCodeScreen },
        { name: 'ScanCode', component: ScanCodeScreen },
        { name: 'SafetyNumber', component: SafetyNumberScreen },
        { name: 'ScanSafetyCode', component: ScanSafetyCodeScreen },
        { name: 'BlockedAddresses', component: BlockedAddressesScreen },
    ],
    resolveLink: resolveContactLink,
};
