import { z } from 'zod';

const TIMEOUT_MS = 8000;

const issuedPass = z.object({ url: z.url({ protocol: /^https?$/ }) });

export const walletIsOpen = () => Boolean(Deno.env.get('WALLET_URL'));

/** Has the provider sign a pass. Resolves to `{ url }`, the page that adds it to Apple Wallet or Google Wallet. */
export async function issuePass(pass) {
  const reply = await fetch(`${Deno.env.get('WALLET_URL')}/passes/${pass.ticketId}`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${Deno.env.get('WALLET_KEY')}` },
    body: JSON.stringify(pass),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const text = await reply.text();
  if (!reply.ok) throw new Error(`The wallet provider answered ${reply.status}`);
  return issuedPass.parse(JSON.parse(text));
}
