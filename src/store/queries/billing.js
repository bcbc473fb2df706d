import { getSubscription } from '~/global/billing/billingService';

import { defineSessionQuery, localQueries, serverQueries } from './baseQueries';

export const { useGetSubscriptionQuery } = localQueries.injectEndpoints({
    endpoints: build => ({
        getSubscription: build.query({
            ...defineSessionQuery(getSubscription),
            async onCacheEntryAdded(argument, { extra, updateCachedData, cacheEntryRemoved }) {
                const { billing } = extra.sessionHolder.getSession();
                const unsubscribe = billing.onEntitlementChange(subscription => updateCachedData(() => subscription));
                await cacheEntryRemoved;
                unsubscribe();
            },
        }),
    }),
});

export const { useGetProductsQuery } = serverQueries.injectEndpoints({
    endpoints: build => ({
        getProducts: build.query(defineSessionQuery(session => session.billing.getProducts())),
    }),
});
