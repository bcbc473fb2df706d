export const vaultRoutes = {};
