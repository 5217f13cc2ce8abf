export const prepRoutes = {};
