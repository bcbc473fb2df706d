import { millisecondsInMinute } from 'date-fns/constants';

import { getPlanStatus } from '~/global/account/planStatus';
import { useGetAccountQuery } from '~/store/queries/account';

import { useNow } from './useNow';

/** Returns the current result of `getPlanStatus` together with `account`, or null while the account loads. */
export function usePlanStatus() {
    const { data: account } = useGetAccountQuery();
    const now = useNow(millisecondsInMinute);

    return account ? { account, ...getPlanStatus(account, now) } : null;
}
