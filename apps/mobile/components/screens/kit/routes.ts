export const kitRoutes = {};
