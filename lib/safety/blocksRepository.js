import { invoke, rpc } from '../backend/requests';

/** Public faces, the latest blocked first. */
export const fetchBlockedOrganisers = () => rpc('my_blocked_organisers');

export const blockOrganiser = (organiserId) => invoke('safety/block', { organiserId });

export const unblockOrganiser = (organiserId) => invoke('safety/unblock', { organiserId });
