import { useSelector } from 'react-redux';

import { getDomain } from '~/global/addresses';
import { selectAddress } from '~/store/reducers/session';

export function useMailDomain() {
    const address = useSelector(selectAddress);

    return address && getDomain(address);
}
