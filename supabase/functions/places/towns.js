import { z } from 'zod';
import { transact } from '../_shared/database.js';

// A map that is zoomed far out reports edges beyond the globe's, so they are not bounded.
const mapBox = z
  .object({ north: z.number(), south: z.number(), east: z.number(), west: z.number() })
  .refine(({ north, south }) => north >= south, { path: ['north'] })
  .refine(({ east, west }) => east >= west, { path: ['east'] });

export const townRoutes = {
  towns: {
    caller: 'anyone',
    input: z.object({ text: z.string().max(100) }),
    run: async ({ input }) => ({ towns: await transact('find_towns', { typed: input.text }) }),
  },
  'town-at': {
    caller: 'anyone',
    input: z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) }),
    run: async ({ input }) => ({ town: await transact('town_at', input) }),
  },
  labels: {
    caller: 'anyone',
    input: mapBox,
    run: async ({ input }) => ({ towns: await transact('town_labels', input) }),
  },
};
