import { z } from 'zod';
import { transact } from '../_shared/database.js';
import { cleanCode, MAX_CODE_LENGTH } from '../_shared/rules/doorCodes.js';
import { serve } from '../_shared/serve.js';

// A stray QR code can hold bytes that PostgreSQL refuses. No ticket has any outside printable ASCII.
const code = z
  .string()
  .min(1)
  .max(MAX_CODE_LENGTH)
  .transform((read) => cleanCode(read).replace(/[^!-~]/g, '?'));

serve('door', {
  scan: {
    input: z.object({ eventId: z.guid(), code, scanId: z.guid() }),
    run: ({ userId, input }) =>
      transact('scan_ticket', { actor: userId, event_id: input.eventId, code: input.code, scan_id: input.scanId }),
  },
  'check-in': {
    input: z.object({ ticketId: z.guid(), scanId: z.guid() }),
    run: ({ userId, input }) =>
      transact('check_in_ticket', { actor: userId, ticket_id: input.ticketId, scan_id: input.scanId }),
  },
  undo: {
    input: z.object({ ticketId: z.guid() }),
    run: ({ userId, input }) => transact('undo_check_in', { actor: userId, ticket_id: input.ticketId }),
  },
});
