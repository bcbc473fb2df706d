export const groupsRoutes = {};
