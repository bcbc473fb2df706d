import { getFileNameAwaitingPassword } from '~/global/vault/imports';
import { searchVaultItems } from '~/global/vault/items';
import { isVaultConcealed } from '~/global/vault/locking';
import { getVaultStatus, VAULT_TOPIC } from '~/global/vault/state';

import { defineSessionQuery, localQueries } from './baseQueries';

export const {
    useGetVaultStatusQuery,
    useIsVaultConcealedQuery,
    useSearchVaultItemsQuery,
    useGetFileNameAwaitingPasswordQuery,
} = localQueries.injectEndpoints({
    endpoints: build => ({
        getVaultStatus: build.query(defineSessionQuery(getVaultStatus, [VAULT_TOPIC, 'syncProgress'])),
        isVaultConcealed: build.query(defineSessionQuery(isVaultConcealed, [VAULT_TOPIC])),
        searchVaultItems: build.query(defineSessionQuery(searchVaultItems, [VAULT_TOPIC, 'outbox'])),
        getFileNameAwaitingPassword: build.query(defineSessionQuery(getFileNameAwaitingPassword, [VAULT_TOPIC])),
    }),
});
