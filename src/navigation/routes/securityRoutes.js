export const securityRoutes = {};
