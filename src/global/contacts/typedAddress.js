import { isInternalAddress, isValidAddress, removeAddressTag } from '~/global/addresses';
import { parseAddressList } from '~/global/compose/addressList';
import { AppError } from '~/global/errors';

const USERNAME_PATTERN = /^@?([a-z0-9.]{3,32})$/;

/** Returns the address in `text`, which holds a username, an address or `Name <address>`, or null if it holds none. */
export function parseTypedAddress(text, mailDomain) {
    const username = USERNAME_PATTERN.exec(text.trim().toLowerCase())?.[1];
    const [recipient, ...otherRecipients] = parseAddressList(username ? `${username}@${mailDomain}` : text);
    if (!recipient || otherRecipients.length > 0) {
        return null;
    }
    const isInternal = isInternalAddress({ mailDomain }, recipient.address);
    const address = isInternal ? removeAddressTag(recipient.address) : recipient.address;
    return isValidAddress(address) ? address : null;
}

/** Like `parseTypedAddress`, but throws unless `text` holds someone else's address. */
export function requireOtherAddress(session, text) {
    const address = parseTypedAddress(text, session.mailDomain);
    if (!address) {
        throw new AppError('invalid_address', 'text does not hold exactly one address');
    }
    if (address === session.address) {
        throw new AppError('own_address', 'address belongs to this account');
    }
    return address;
}
