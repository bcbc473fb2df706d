import * as prepaidCodes from '~/global/billing/prepaidCodes';
import { createSessionThunk } from '~/store/createSessionThunk';

export const purchaseProduct = createSessionThunk((session, productId) => session.billing.purchase(productId));
export const restorePurchases = createSessionThunk(session => session.billing.restore());
export const subscribeToCodeRequests = createSessionThunk(prepaidCodes.subscribeToCodeRequests);
