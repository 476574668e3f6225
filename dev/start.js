import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { appSettings, spawnExpo } from './local/expo.js';
import { devInstance } from './local/instances.js';
import { startLocalBackend } from './local/localBackend.js';

const forPhone = process.argv.includes('--phone');
const expoOptions = process.argv.slice(2).filter((option) => option !== '--phone');

// Without a display, Expo fails when it tries to open a browser and its debugger.
const hasDisplay = process.platform !== 'linux' || process.env.DISPLAY || process.env.WAYLAND_DISPLAY;
const headless = hasDisplay ? {} : { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' };

async function runExpo(settings) {
  const args = ['start', '--port', String(devInstance.webPort), forPhone ? '--go' : '--web', ...expoOptions];
  const expo = spawnExpo(args, { ...headless, ...settings });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill('SIGINT'));
  [process.exitCode] = await once(expo, 'exit');
}

async function runOnLocalBackend() {
  const local = await startLocalBackend({ forPhone });
  try {
    await runExpo(appSettings(local.backend));
  } finally {
    await local.stop();
  }
}

if (existsSync('.env')) process.loadEnvFile('.env');

try {
  const namesOwnSupabase = process.env.EXPO_PUBLIC_SUPABASE_URL || process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY;
  await (namesOwnSupabase ? runExpo() : runOnLocalBackend());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
process.exit();
