import { useCallback } from 'react';

import { getRecipientStatus } from '~/global/compose/recipientLookup';
import { listAddresses, listRecipients } from '~/global/compose/recipients';
import { useMailDomain } from '~/hooks/useMailDomain';
import { useFindUnknownAddressesQuery } from '~/store/queries/compose';

const NO_ADDRESSES = [];

/** Returns a function from an address to its status. Without a connection no address is unknown; the send checks again. */
export function useRecipientStatus(draft) {
    const mailDomain = useMailDomain();
    const addresses = listAddresses(listRecipients(draft));
    const { data: unknownAddresses = NO_ADDRESSES } = useFindUnknownAddressesQuery(addresses);

    return useCallback(
        address => getRecipientStatus(address, { mailDomain, unknownAddresses }),
        [mailDomain, unknownAddresses],
    );
}
