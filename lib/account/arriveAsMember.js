import { queryClient } from '../cache/queryClient';
import { claimHeldLinks } from '../invitations/heldLinks';

/** A member keeps the invitations they opened as a visitor, and sees more of every event. */
export async function arriveAsMember() {
  await claimHeldLinks();
  for (const name of ['event', 'invitation']) queryClient.invalidateQueries({ queryKey: [name] });
}
