import * as blocking from '~/global/contacts/blocking';
import * as contacts from '~/global/contacts/contacts';
import * as privacy from '~/global/contacts/privacy';
import * as verification from '~/global/contacts/verification';
import * as keyPins from '~/global/trust/keyPins';
import { createSessionThunk } from '~/store/createSessionThunk';

export const addContact = createSessionThunk(contacts.addContact);
export const resolveTypedAddress = createSessionThunk(contacts.resolveTypedAddress);
export const saveContact = createSessionThunk(contacts.saveContact);
export const removeContact = createSessionThunk(contacts.removeContact);

export const blockAddress = createSessionThunk(blocking.blockAddress);
export const blockTypedAddress = createSessionThunk(blocking.blockTypedAddress);
export const unblockAddress = createSessionThunk(blocking.unblockAddress);

export const updatePrivacySettings = createSessionThunk(privacy.updatePrivacySettings);

export const acceptKeyChange = createSessionThunk(keyPins.acceptKeyChange);
export const addContactFromCode = createSessionThunk(verification.addContactFromCode);
export const clearVerification = createSessionThunk(verification.clearVerification);
export const confirmSafetyNumber = createSessionThunk(verification.confirmSafetyNumber);
export const verifyScannedSafetyCode = createSessionThunk(verification.verifyScannedSafetyCode);
