import { z } from 'zod';
import { paymentsOpen } from '../_shared/payments/gateway.js';
import { serve } from '../_shared/serve.js';
import { accountRoutes } from './accounts.js';
import { receiveWebhook } from './webhook.js';

serve('payments', {
  availability: { caller: 'anyone', input: z.object({}), run: () => ({ open: paymentsOpen }) },
  webhook: { caller: 'anyone', run: receiveWebhook },
  ...accountRoutes,
});
