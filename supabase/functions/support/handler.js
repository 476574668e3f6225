import { z } from 'zod';
import { transact } from '../_shared/database.js';
import { MESSAGE_MAX_LENGTH } from '../_shared/rules/support.js';
import { lengthOf } from '../_shared/rules/typedInput.js';
import { serve } from '../_shared/serve.js';

const ids = z.object({ threadId: z.uuid(), messageId: z.uuid() });

const message = ids
  .extend({
    body: z
      .string()
      .trim()
      .refine((text) => lengthOf(text) <= MESSAGE_MAX_LENGTH, 'message_too_long')
      // A field's length limit can cut an emoji in half, which PostgreSQL would refuse.
      .transform((text) => text.toWellFormed())
      .default(''),
    imagePath: z.string().max(200).nullish(),
  })
  .refine(({ body, imagePath }) => body || imagePath, { path: ['body'], error: 'message_empty' });

const subject = { eventId: z.uuid().nullish(), ticketId: z.uuid().nullish() };

const threadRoute = (transaction, schema) => ({
  input: schema,
  run: async ({ userId, input }) => ({
    thread: await transact(transaction, {
      actor: userId,
      thread: input.threadId,
      message: input.messageId,
      body: input.body,
      image_path: input.imagePath,
      event: input.eventId,
      ticket: input.ticketId,
    }),
  }),
});

serve('support', {
  send: threadRoute('send_support_message', message.safeExtend(subject)),
  read: {
    input: ids,
    run: ({ userId, input }) =>
      transact('mark_support_thread_read', { actor: userId, thread: input.threadId, message: input.messageId }),
  },
  reply: { ...threadRoute('reply_to_support_thread', message), writesOutbox: true },
  close: threadRoute('close_support_thread', ids.partial({ messageId: true })),
});
