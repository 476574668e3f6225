import { z } from 'zod';
import { transact } from '../_shared/database.js';
import { completeEvent, draftEvent } from '../_shared/rules/eventFields.js';
import { organiserDetails } from '../_shared/rules/organiserDetails.js';
import { serve } from '../_shared/serve.js';

// The phone chooses a new event's id, so a retry or a double tap writes the same event again.
const eventId = z.guid();

const saving =
  ({ publish }) =>
  async ({ userId, input: { eventId, ...fields } }) => ({
    event: await transact('save_event', { actor: userId, event_id: eventId, fields, publish }),
  });

serve('hosting', {
  start: {
    input: organiserDetails,
    run: ({ userId, input }) => transact('start_hosting', { actor: userId, legal_name: input.legalName }),
  },
  'save-draft': { input: draftEvent.safeExtend({ eventId }), run: saving({ publish: false }), writesOutbox: true },
  publish: { input: completeEvent.safeExtend({ eventId }), run: saving({ publish: true }), writesOutbox: true },
  'delete-draft': {
    input: z.object({ eventId }),
    run: ({ userId, input }) => transact('delete_draft', { actor: userId, event_id: input.eventId }),
    writesOutbox: true,
  },
});
