export const CATEGORIES = ['party', 'dinner', 'sport', 'culture', 'workshop', 'outdoor', 'other'];
