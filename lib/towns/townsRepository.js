import { invoke } from '../backend/requests';

export const findTowns = async (text, options) => (await invoke('places/towns', { text }, options)).towns;

/** The commune that a point most likely lies in, or null far from any. */
export const findTownAt = async ({ lat, lng }) => (await invoke('places/town-at', { lat, lng })).town;

export const findTownsToLabel = async (area, options) => (await invoke('places/labels', area, options)).towns;
