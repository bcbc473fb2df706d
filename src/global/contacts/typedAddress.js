import { isInternalAddress, isValidAddress, removeAddressTag } from '~/global/addresses';
import { parseAddressList } from '~/global/compose/addressList';
import { AppError } from '~/global/errors';

export function isUsername(text) {
    return /^[a-z0-9.]{3,32}$/.test(text);
}

/** Returns the address in `text`, which holds a username, an address or `Name <address>`, or null if it holds none. */
export function parseTypedAddress(text, mailDomain) {
    const username = text.trim().toLowerCase().replace(/^@/, '');
    const [recipient, ...otherRecipients] = parseAddressList(isUsername(username) ? `${username}@${mailDomain}` : text);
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
