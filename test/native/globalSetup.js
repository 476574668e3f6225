import { appSettings } from '../../dev/local/expo.js';
import { signInDemoPeople } from '../helpers/demoPeople.js';
import { startTestStack } from '../helpers/stack.js';

export default async function globalSetup() {
  globalThis.testStack = await startTestStack({ demo: true });
  await signInDemoPeople();
  // Otherwise each launch saves Jest's language, and a save that outlives its test signs its person in again.
  const { sql } = await import('../helpers/backend.js');
  await sql`update profiles set language = 'en'`;
  // Expo's own fetch is a native module. Told to leave fetch alone, it leaves Node's.
  Object.assign(process.env, appSettings(globalThis.testStack.backend), { EXPO_PUBLIC_USE_RN_FETCH: '1' });
}
