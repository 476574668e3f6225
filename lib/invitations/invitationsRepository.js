import { invoke } from '../backend/requests';

export const openInvitation = async (token) => (await invoke('invitations/open', { token })).event;

export const reopenInvitation = async (eventId) => (await invoke('invitations/reopen', { eventId })).event;

export const fetchLink = async (eventId) => (await invoke('invitations/link', { eventId })).link;

/** `change` is `replace`, `disable` or `enable`. */
export const changeLink = async (eventId, change) => (await invoke(`invitations/${change}`, { eventId })).link;
