import { useSelector } from 'react-redux';

import { selectAddress } from '~/store/reducers/session';

export function useMailDomain() {
    return useSelector(selectAddress)?.split('@')[1];
}
