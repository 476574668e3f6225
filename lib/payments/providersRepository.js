import { invoke } from '../backend/requests';

/** Whether a provider of `'payments'` or `'wallet'` passes is set. */
export const fetchIsOpen = async (service) => (await invoke(`${service}/availability`)).open;
