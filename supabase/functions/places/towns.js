import { z } from 'zod';
import { transact } from '../_shared/database.js';

export const townRoutes = {
  towns: {
    caller: 'anyone',
    input: z.object({ text: z.string().max(100) }),
    run: async ({ input }) => ({ towns: await transact('find_towns', { typed: input.text }) }),
  },
};
