import { spawnSync } from 'node:child_process';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, else a Chromium on the PATH, else undefined, which has Playwright use its own. */
export const chromiumPath = () =>
  process.env.CHROMIUM_PATH || spawnSync('which', NAMES, { encoding: 'utf8' }).stdout?.split('\n')[0] || undefined;
