export const ticketRoutes = [
  {
    name: 'Checkout',
    path: 'e/:eventId/checkout',
    access: 'member',
    preload: true,
    load: () => import('../../screens/tickets/CheckoutScreen'),
  },
  {
    name: 'Ticket',
    path: 'tickets/:orderId',
    access: 'member',
    preload: true,
    load: () => import('../../screens/tickets/TicketScreen'),
  },
];
