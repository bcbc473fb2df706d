export const composeRoutes = {};
