import { serve } from '../_shared/serve.js';
import { runChores } from './chores.js';
import { drain } from './drain.js';

serve('jobs', {
  drain: { caller: 'service', run: drain },
  run: { caller: 'service', run: async () => ({ failedChores: await runChores(), ...(await drain()) }) },
});
