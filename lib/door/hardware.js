export { notificationAsync as vibrate } from 'expo-haptics';

export const hasTorch = true;

/** A phone decodes QR codes by itself. */
export const prepareDecoder = async () => {};
