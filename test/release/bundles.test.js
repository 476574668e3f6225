import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { FAKE_KEYS } from '../../dev/fakes/keys.js';
import { exportApp } from '../../dev/local/expo.js';

const FOLDER = '.local/release';
const SETTINGS = {
  EXPO_PUBLIC_SUPABASE_URL: 'https://project.supabase.example',
  EXPO_PUBLIC_SUPABASE_ANON_KEY: 'public-key',
};
const FORBIDDEN = [
  /lampion\.test/,
  /sb_secret_\w/,
  /eyJ[\w-]{20,}\.eyJ/,
  /Simulate a decline/,
  ...Object.values(FAKE_KEYS),
];

const filesOf = async (platform, ending) => {
  const folder = path.join(FOLDER, '_expo/static/js', platform);
  const names = (await readdir(folder)).filter((name) => name.endsWith(ending));
  return Promise.all(names.map((name) => readFile(path.join(folder, name), 'utf8')));
};

beforeAll(() => exportApp(FOLDER, SETTINGS, ['--platform', 'all', '--no-bytecode', '--source-maps']), 1_800_000);

describe.each(['ios', 'android', 'web'])('the release bundle for %s', (platform) => {
  test('has its own settings, and no test login, fake or secret', async () => {
    const code = (await filesOf(platform, '.js')).join('\n');
    expect(code.includes(SETTINGS.EXPO_PUBLIC_SUPABASE_URL)).toBe(true);
    expect(FORBIDDEN.filter((pattern) => code.match(pattern))).toEqual([]);
  });

  test('is built from nothing under dev, test, bench or scripts', async () => {
    const sources = (await filesOf(platform, '.map')).flatMap((map) => JSON.parse(map).sources);
    const ours = sources.filter((source) => !source.includes('node_modules'));
    expect(ours).toContain('/App.js');
    expect(ours.filter((source) => /^\/(dev|test|bench|scripts)\//.test(source))).toEqual([]);
  });
});
