import { existsSync } from 'node:fs';
import path from 'node:path';

if (existsSync('.env.local')) process.loadEnvFile('.env.local');

/** An instance takes ten ports, from `firstPort`, in the order that supabase/config.toml gives them. */
const instanceAt = (name, firstPort, workdir) => ({
  name,
  workdir: path.resolve(workdir),
  firstPort,
  apiPort: firstPort + 1,
  fakesPort: firstPort + 5,
  smtpPort: firstPort + 6,
  webPort: firstPort + 8,
});

/** The one behind `npm start`, and behind a plain `supabase start`. */
export const devInstance = { ...instanceAt('dev', 54320, '.'), webPort: 8081 };

/** Rebuilt by each run of the tests, screenshots and benchmarks. */
export const testInstance = instanceAt('test', Number(process.env.LAMPION_TEST_PORT ?? 24320), '.local/test');
