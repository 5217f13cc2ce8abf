export const duplicateRoutes = {};
