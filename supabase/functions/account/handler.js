import { z } from 'zod';
import { transact } from '../_shared/database.js';
import { serve } from '../_shared/serve.js';

// Strict, so that a request that names someone else is refused instead of deleting its sender.
const nothing = z.strictObject({});

serve('account', {
  'delete-preview': { input: nothing, run: ({ userId }) => transact('preview_account_deletion', { actor: userId }) },
  delete: { input: nothing, writesOutbox: true, run: ({ userId }) => transact('delete_account', { actor: userId }) },
});
