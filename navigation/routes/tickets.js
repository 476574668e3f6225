export const ticketRoutes = [];
