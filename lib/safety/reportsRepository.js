import { invoke } from '../backend/requests';

export const sendReport = ({ reportId, eventId, reason, note }) =>
  invoke('safety/report', { reportId, eventId, reason, note });
