import { z } from 'zod';
import { transact } from '../_shared/database.js';
import { reasonForm } from '../_shared/rules/safety.js';
import { serve } from '../_shared/serve.js';

const { reason } = reasonForm.shape;
const aboutEvent = z.object({ eventId: z.guid() });
const aboutPerson = z.object({ userId: z.guid() });
const aboutVerification = z.object({ verificationId: z.guid() });
const instant = z.iso.datetime({ offset: true });

const snakeCase = (name) => name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

/** Hands the input, field for field, to the SQL function, which checks that the caller is staff. */
const decision = (name, schema) => ({
  input: schema,
  writesOutbox: true,
  run({ userId, input }) {
    const fields = Object.entries(input).map(([field, value]) => [snakeCase(field), value]);
    return transact(name, { ...Object.fromEntries(fields), actor: userId });
  },
});

serve('staff', {
  feature: decision('feature_event', aboutEvent.extend({ featured: z.boolean() })),
  'decide-reports': decision(
    'decide_reports',
    aboutEvent.extend({ outcome: z.enum(['actioned', 'dismissed']), readUpTo: instant.optional() }),
  ),
  'decide-verification': decision(
    'decide_verification',
    z.discriminatedUnion('outcome', [
      aboutVerification.extend({ outcome: z.literal('verified') }),
      aboutVerification.extend({ outcome: z.literal('rejected'), reason }),
    ]),
  ),
  'correct-birth-date': decision('correct_birth_date', aboutPerson.extend({ birthDate: z.iso.date() })),
  'suspend-event': decision('suspend_event', aboutEvent.extend({ reason, reportsReadUpTo: instant.optional() })),
  'restore-event': decision('restore_event', aboutEvent.extend({ reason })),
  'cancel-event': decision('cancel_suspended_event', aboutEvent.extend({ reason })),
  'suspend-user': decision('suspend_user', aboutPerson.extend({ reason })),
  'restore-user': decision('restore_user', aboutPerson.extend({ reason })),
  'retry-transfer': decision('retry_failing_transfer', z.object({ transferId: z.guid() })),
});
