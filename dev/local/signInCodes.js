import { readFile } from 'node:fs/promises';

async function fromLog(logFile) {
  const log = await readFile(logFile, 'utf8');
  return [...log.matchAll(/^To: (\S+)\n[^]*?\b(\d{6,10})$/gm)].map(([, email, code]) => ({ email, code }));
}

async function fromMailpit(mailpitUrl) {
  const { messages } = await (await fetch(`${mailpitUrl}/api/v1/messages?limit=500`)).json();
  return messages.reverse().map(({ To, Snippet }) => ({ email: To[0].Address, code: /\d{6,10}/.exec(Snippet)?.[0] }));
}

/** The sign-in codes that a local Supabase has mailed, oldest first. */
export const mailedCodes = ({ logFile, mailpitUrl }) => (logFile ? fromLog(logFile) : fromMailpit(mailpitUrl));
