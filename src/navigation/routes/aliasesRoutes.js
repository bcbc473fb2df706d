export const aliasesRoutes = {};
