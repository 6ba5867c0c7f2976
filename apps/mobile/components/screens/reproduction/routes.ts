export const reproductionRoutes = {};
