import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { text } from 'node:stream/consumers';

const CLI = createRequire(`${process.cwd()}/package.json`).resolve('expo/bin/cli');

/** The settings that point the app at a local Supabase. */
export const appSettings = (backend) => ({
  EXPO_PUBLIC_SUPABASE_URL: backend.url,
  EXPO_PUBLIC_SUPABASE_ANON_KEY: backend.anonKey,
  EXPO_PUBLIC_WEB_URL: backend.webUrl,
  EXPO_PUBLIC_FAKES_URL: backend.fakesUrl,
});

export const spawnExpo = (args, env, stdio = 'inherit') =>
  spawn(process.execPath, [CLI, ...args], {
    stdio,
    // The functions' one-line index.ts files would otherwise have Expo set TypeScript up.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...process.env, ...env },
  });

/** Bundles the app into `folder` with these settings and no others. */
export async function exportApp(folder, settings, args = ['--platform', 'web']) {
  const expo = spawnExpo(
    ['export', '--output-dir', folder, ...args],
    { ...settings, NODE_ENV: 'production', EXPO_NO_DOTENV: '1' },
    'pipe',
  );
  const [output, errors, [code]] = await Promise.all([text(expo.stdout), text(expo.stderr), once(expo, 'exit')]);
  if (code !== 0) throw new Error(`expo export failed:\n${output}${errors}`);
}
