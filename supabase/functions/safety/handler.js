import { z } from 'zod';
import { transact } from '../_shared/database.js';
import { reportForm } from '../_shared/rules/safety.js';
import { serve } from '../_shared/serve.js';

const filePath = z.string().max(100);

const blockingRoute = (name) => ({
  input: z.object({ organiserId: z.guid() }),
  run: ({ userId, input }) => transact(name, { actor: userId, organiser_id: input.organiserId }),
});

serve('safety', {
  'submit-identity': {
    input: z
      .object({ idImagePath: filePath, selfiePath: filePath })
      .refine((paths) => paths.idImagePath !== paths.selfiePath, { path: ['selfiePath'], error: 'image_missing' }),
    run: ({ userId, input }) =>
      transact('submit_identity', { actor: userId, id_image_path: input.idImagePath, selfie_path: input.selfiePath }),
  },
  report: {
    input: reportForm.extend({ eventId: z.guid(), reportId: z.guid().default(() => crypto.randomUUID()) }),
    run: ({ userId, input: { reportId, eventId, reason, note } }) =>
      transact('report_event', { actor: userId, report_id: reportId, event_id: eventId, reason, note }),
  },
  block: blockingRoute('block_organiser'),
  unblock: blockingRoute('unblock_organiser'),
});
