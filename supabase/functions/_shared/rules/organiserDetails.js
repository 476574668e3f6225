import { z } from 'zod';
import { lengthOf, typedLine } from './typedInput.js';

export const organiserDetails = z.object({
  legalName: typedLine(100, 'legal_name_length').refine((name) => lengthOf(name) >= 2, 'legal_name_length'),
  country: z.literal('FR', 'country_unsupported'),
});
