export const vaultFeature = {};
