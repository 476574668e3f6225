import { statusOf } from '../events/eventState';

export const liveTickets = (order) => order.tickets.filter((ticket) => ticket.code);

/** A suspended event may yet be restored, so its tickets stay with the upcoming ones. */
export const isUpcoming = (order) =>
  ['published', 'suspended'].includes(statusOf(order.event)) &&
  (order.status === 'pending' || liveTickets(order).length > 0);
