// Apart from the schemas, so that the event page does not load zod.
export const REPORT_REASONS = ['scam', 'unsafe', 'inappropriate', 'other'];
export const MAX_REPORT_NOTE = 1000;
