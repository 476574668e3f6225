import { readFile } from 'node:fs/promises';

async function fromLog(logFile, fromLastTo) {
  const bytes = await readFile(logFile);
  const start = fromLastTo ? bytes.lastIndexOf(`To: ${fromLastTo}\n`) : 0;
  const log = start < 0 ? '' : bytes.toString('utf8', start);
  return [...log.matchAll(/^To: (\S+)\n[^]*?\b(\d{6,10})$/gm)].map(([, email, code]) => ({ email, code }));
}

async function fromMailpit(mailpitUrl) {
  const { messages } = await (await fetch(`${mailpitUrl}/api/v1/messages?limit=500`)).json();
  return messages.reverse().map(({ To, Snippet }) => ({ email: To[0].Address, code: /\d{6,10}/.exec(Snippet)?.[0] }));
}

/** The sign-in codes that a local Supabase has mailed, oldest first. Those before the last to `email` may be left out. */
export const mailedCodes = ({ logFile, mailpitUrl }, email) =>
  logFile ? fromLog(logFile, email) : fromMailpit(mailpitUrl);
