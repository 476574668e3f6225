import { z } from 'zod';
import { transact } from '../_shared/database.js';

export const venueRoutes = {
  venues: {
    input: z.object({ text: z.string().max(100) }),
    run: ({ userId, input }) => transact('find_venues', { actor: userId, typed: input.text }),
  },
};
