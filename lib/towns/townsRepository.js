import { invoke } from '../backend/requests';

export const findTowns = async (text, options) => (await invoke('places/towns', { text }, options)).towns;
