/** The Android channel that the app creates and that every push names. */
export const PUSH_CHANNEL = 'notices';
