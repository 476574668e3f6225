import { createTransport } from 'nodemailer';

const SILENCE_MS = 8000;
const BATCH_MS = 15_000;

// RFC 3463's codes for a mailbox that does not exist. Any other refusal may be our settings' fault, and can be mended.
const NO_SUCH_MAILBOX = /^5\d\d[ -]5\.1\.[1-3]\b/;

export const mailIsOpen = () => Boolean(Deno.env.get('SMTP_URL'));

// The server's own wording quotes the address, so only its codes are kept.
const outcomeOfFailure = ({ code, responseCode, response }) =>
  NO_SUCH_MAILBOX.test(response) ? {} : { error: new Error(`The mail was not sent: ${responseCode ?? code}`) };

/**
 * Sends each `{ messageId, to, subject, text, html }` by SMTP, and resolves to an outcome for each:
 * `{}` or `{ error }`.
 */
export async function sendMails(mails) {
  const transport = createTransport(
    {
      url: Deno.env.get('SMTP_URL'),
      pool: true,
      maxRequeues: 0,
      connectionTimeout: SILENCE_MS,
      greetingTimeout: SILENCE_MS,
      socketTimeout: SILENCE_MS,
    },
    { from: Deno.env.get('MAIL_FROM'), headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  // Closing fails the mails that are still waiting, so a slow server cannot make the sent ones count as timed out.
  const timer = setTimeout(() => transport.close(), BATCH_MS);
  const outcomes = await Promise.all(mails.map((mail) => transport.sendMail(mail).then(() => ({}), outcomeOfFailure)));
  clearTimeout(timer);
  transport.close();
  return outcomes;
}
