export const pantryRoutes = {};
