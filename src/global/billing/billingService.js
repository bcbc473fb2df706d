import { fetchProducts, postPurchase } from '~/global/api/billing';

/**
 * @typedef {import('~/global/api/schema').components['schemas']} Schemas
 * @typedef {Schemas['SubscriptionEntity']} Subscription
 *
 * @typedef {object} BillingService
 * @property {() => Promise<Schemas['ProductList']>} getProducts
 * @property {(productId: string) => Promise<Subscription>} purchase Rejects with an AppError: `purchase_cancelled`,
 *     `purchase_failed`, `purchase_timeout`, or the server's refusal of the receipt.
 * @property {() => Promise<Subscription | null>} restore
 * @property {(listener: (subscription: Subscription | null) => void) => () => void} onEntitlementChange
 *
 * @typedef {object} PaymentMethod What an entry point passes as `services.billing`.
 * @property {(session, checkout: {productId: string, redeemReceipt: Function}) => Promise<Subscription>} runCheckout
 *     Obtains a receipt and resolves to the result of `redeemReceipt({productId, receipt})`.
 */

const CACHE_NAME = 'subscription';
const ENTITLEMENT_EVENT = 'billing:entitlementChanged';

export function getSubscription(session) {
    return session.cache.get(CACHE_NAME);
}

/** @type {import('~/global/sync/sync').SyncHandler} */
export async function storeSubscriptionChange(session, transaction, { entity }) {
    await session.cache.set(CACHE_NAME, entity);
    session.events.emit(ENTITLEMENT_EVENT, entity);
}

/** @returns {BillingService} */
export function createBillingService(session) {
    const { api, events } = session;

    async function purchase(productId) {
        // One id for the whole checkout makes a retry after a lost response succeed.
        const id = session.cipher.createId();
        const redeemReceipt = request => postPurchase(api, { id, ...request });
        const subscription = await session.services.billing.runCheckout(session, { productId, redeemReceipt });
        await session.connection.refresh();
        return subscription;
    }

    /** Purchases belong to the account, so restoring them is fetching its changes. */
    async function restore() {
        await session.sync.fetchChanges();
        return getSubscription(session);
    }

    function onEntitlementChange(listener) {
        events.on(ENTITLEMENT_EVENT, listener);
        return () => events.off(ENTITLEMENT_EVENT, listener);
    }

    return { getProducts: () => fetchProducts(api), purchase, restore, onEntitlementChange };
}
