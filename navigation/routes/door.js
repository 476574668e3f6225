export const doorRoutes = [];
