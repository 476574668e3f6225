import { z } from 'zod';
import { parseBirthDate } from './birthDate';

// Messages are keys of the `errors` translations. Age is judged by the server, in the town's own time zone.

export const emailSchema = z.object({ email: z.string().trim().toLowerCase().pipe(z.email('email_invalid')) });

export const codeSchema = z.object({
  code: z
    .string()
    .overwrite((typed) => typed.replace(/\D/g, ''))
    .regex(/^\d{6,10}$/, 'code_format'),
});

export const birthDateSchema = z.string().transform(parseBirthDate).pipe(z.string('birth_date_invalid'));

export const profileSchema = z.object({
  name: z.string().trim().min(2, 'name_length').max(40, 'name_length'),
  town: z.looseObject({ code: z.string() }, 'town_unknown'),
  photo: z.looseObject({ uri: z.string() }).nullable(),
});

export const newProfileSchema = profileSchema.extend({ birthDate: birthDateSchema });
