// A browser has the inbox and mail, but no push.

const unavailable = async () => 'unavailable';
const nothing = async () => {};

export const readPermission = unavailable;
export const requestPermission = unavailable;
export const obtainToken = nothing;
export const revokeToken = nothing;
export const clearTray = nothing;
export const watchPushes = () => nothing;
