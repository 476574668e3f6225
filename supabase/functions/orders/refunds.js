import { z } from 'zod';
import { transact } from '../_shared/database.js';

const oneTicket = z.object({ ticketId: z.guid() });
const ownEvent = z.object({ eventId: z.guid() });

export const refundRoutes = {
  'return-ticket': {
    input: oneTicket,
    writesOutbox: true,
    run: ({ userId, input }) => transact('return_ticket', { actor: userId, ticket_id: input.ticketId }),
  },
  'refund-ticket': {
    input: oneTicket.extend({ bar: z.boolean().default(false) }),
    writesOutbox: true,
    run: ({ userId, input }) => transact('refund_ticket', { actor: userId, ticket_id: input.ticketId, bar: input.bar }),
  },
  'unbar-guest': {
    input: oneTicket,
    run: ({ userId, input }) => transact('unbar_guest', { actor: userId, ticket_id: input.ticketId }),
  },
  'cancel-preview': {
    input: ownEvent,
    run: ({ userId, input }) => transact('preview_cancellation', { actor: userId, event_id: input.eventId }),
  },
  'cancel-event': {
    input: ownEvent,
    writesOutbox: true,
    run: ({ userId, input }) => transact('cancel_own_event', { actor: userId, event_id: input.eventId }),
  },
};
