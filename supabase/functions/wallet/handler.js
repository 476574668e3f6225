import { z } from 'zod';
import { transact } from '../_shared/database.js';
import { issuePass, walletIsOpen } from '../_shared/providers/wallet.js';
import { Refusal } from '../_shared/refusal.js';
import { serve } from '../_shared/serve.js';

serve('wallet', {
  availability: { caller: 'anyone', input: z.object({}), run: () => ({ open: walletIsOpen() }) },
  pass: {
    input: z.object({ ticketId: z.guid() }),
    async run({ userId, input }) {
      if (!walletIsOpen()) throw new Refusal('wallet_unavailable', 409);
      const pass = await transact('prepare_wallet_pass', { actor: userId, ticket_id: input.ticketId });
      return issuePass(pass).catch((error) => {
        console.error('No wallet pass was issued', error);
        throw new Refusal('wallet_unavailable', 503);
      });
    },
  },
});
