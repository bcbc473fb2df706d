import { AppError } from '~/global/errors';

const CODE_REQUEST_EVENT = 'billing:codeRequested';

/**
 * Calls `listener({productId, submitCode, cancel})` when a checkout needs a code. A rejected `submitCode(code, productId)`
 * leaves the checkout open, so that the user can correct the code.
 */
export function subscribeToCodeRequests({ events }, listener) {
    events.on(CODE_REQUEST_EVENT, listener);
    return () => events.off(CODE_REQUEST_EVENT, listener);
}

/** @type {import('./billingService').PaymentMethod} */
export const prepaidCodeBilling = {
    runCheckout(session, { productId, redeemReceipt }) {
        return new Promise((resolve, reject) => {
            let redemption = null;

            function submitCode(code, codeProductId) {
                redemption = redeemReceipt({ productId: codeProductId, receipt: code }).then(resolve);
                return redemption;
            }

            async function cancel() {
                // A request in flight can still use the code, and then the purchase has succeeded.
                await Promise.allSettled([redemption]);
                reject(new AppError('purchase_cancelled', 'The user closed the prepaid code sheet'));
            }

            session.events.emit(CODE_REQUEST_EVENT, { productId, submitCode, cancel });
        });
    },
};
