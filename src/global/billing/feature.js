import { createBillingService, storeSubscriptionChange } from './billingService';

export const billingFeature = {
    syncHandlers: { subscription: storeSubscriptionChange },
    extendSession: session => ({ billing: createBillingService(session) }),
};
