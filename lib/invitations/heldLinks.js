import { refreshAccount, useAccount } from '../account/useAccount';
import { isPassing } from '../AppError';
import { readStored } from '../cache/accountStorage';
import { updateStored, useStored } from '../cache/useStored';
import { isOn } from '../events/eventState';
import { openInvitation } from './invitationsRepository';

// The server remembers a member's invitations. Those of a visitor wait on the device, as `{ token, event }`.
const HELD = 'heldLinks';
const MAX_HELD = 10;

const without = (held, token) => (held ?? []).filter((link) => link.token !== token);

export const holdLink = (token, event) =>
  updateStored(HELD, (held) =>
    [{ token, event }, ...(held ?? []).filter((link) => link.event.id !== event.id)].slice(0, MAX_HELD),
  );

export const dropLink = (token) => updateStored(HELD, (held) => without(held, token));

async function claim({ token }) {
  const error = await openInvitation(token).then(
    () => null,
    (failure) => failure,
  );
  if (!isPassing(error)) await dropLink(token);
}

/** Opens again, as a member, the links that this person opened as a visitor. */
export async function claimHeldLinks() {
  const held = (await readStored(HELD)) ?? [];
  await Promise.all(held.map(claim));
  if (held.length > 0) await refreshAccount();
}

const selectInvitations = (account) => account.invitations;

/** Each is `{ event }`, with its `token` while only the device knows of it. */
export function useMyInvitations() {
  const remembered = useAccount(selectInvitations).data ?? [];
  const held = (useStored(HELD) ?? []).filter((link) => !remembered.some(({ id }) => id === link.event.id));
  return [...remembered.map((event) => ({ event })), ...held].filter(({ event }) => isOn(event));
}
