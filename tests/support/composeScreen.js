import { fillFields, pressButton } from './interactions';

/** Opens Compose from the mail list and enters `textByLabel`, such as `{To, Subject, Message}`. */
export async function writeMail(user, textByLabel) {
    await pressButton(user, 'Compose');
    await fillFields(user, textByLabel);
}
