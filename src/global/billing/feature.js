export const billingFeature = {};
