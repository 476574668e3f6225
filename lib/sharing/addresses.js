import { createURL } from 'expo-linking';
import { settings } from '../settings';

const addressOf = (path) => (settings.webUrl ? `${settings.webUrl}/${path}` : createURL(path));

export const eventUrl = (eventId) => addressOf(`e/${eventId}`);

export const invitationUrl = (token) => addressOf(`i/${token}`);
