export const documentsRoutes = {};
