import { devInstance } from './local/instances.js';
import { startSupabase } from './local/stack.js';

try {
  const { url } = await startSupabase(devInstance, { rebuild: true });
  console.log(`The local Supabase has been rebuilt with the demo, and answers at ${url}.`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
