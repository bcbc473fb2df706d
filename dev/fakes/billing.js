import { prepaidCodeBilling } from '~/global/billing/prepaidCodes';
import { AppError } from '~/global/errors';

const ERROR_CODES = { cancel: 'purchase_cancelled', failure: 'purchase_failed', timeout: 'purchase_timeout' };

export const BILLING_OUTCOMES = ['success', ...Object.keys(ERROR_CODES), 'prepaidCode'];

/**
 * A payment method that grants every purchase at once, with a receipt that only the development server accepts.
 * `setOutcome` takes one of `BILLING_OUTCOMES`; `prepaidCode` runs the production checkout.
 */
export function createFakeBilling() {
    let outcome = 'success';

    return {
        setOutcome(nextOutcome) {
            outcome = nextOutcome;
        },
        async runCheckout(session, { productId, redeemReceipt }) {
            if (outcome === 'prepaidCode') {
                return prepaidCodeBilling.runCheckout(session, { productId, redeemReceipt });
            }
            if (outcome in ERROR_CODES) {
                throw new AppError(ERROR_CODES[outcome], `Simulated outcome: ${outcome}`);
            }
            return redeemReceipt({ productId, receipt: `fake:${productId}:${session.cipher.createId()}` });
        },
    };
}
