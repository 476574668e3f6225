import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { FAKE_KEYS } from '../fakes/keys.js';
import { runsInDocker } from './supabaseCommand.js';

const GENERATED = '# Written by npm start. Remove this line to keep your own changes.';

/** Gives a second instance its own copy of supabase/, on its own ports, with or without the demo. */
export async function copyProject(instance, { demo }) {
  const inside = (name) => path.join(instance.workdir, name);
  await Promise.all(['supabase', 'dev'].map((name) => rm(inside(name), { recursive: true, force: true })));
  await cp('supabase', inside('supabase'), { recursive: true, filter: (file) => !/\.(env|temp)$/.test(file) });
  if (demo) await cp('dev/seed', inside('dev/seed'), { recursive: true });

  const config = await readFile('supabase/config.toml', 'utf8');
  await writeFile(
    inside('supabase/config.toml'),
    config
      .replace('"lampion"', `"lampion-${instance.name}"`)
      .replace(/port = 5432(\d)/g, (_, place) => `port = ${instance.firstPort + Number(place)}`),
  );
}

/** Points the functions at the fakes, or at no provider at all. */
export async function writeFunctionSettings(instance, { providers }) {
  const file = path.join(instance.workdir, 'supabase/functions/.env');
  const current = await readFile(file, 'utf8').catch(() => GENERATED);
  if (!current.startsWith(GENERATED)) return;

  const host = (await runsInDocker()) ? 'host.docker.internal' : '127.0.0.1';
  const fakes = `http://${host}:${instance.fakesPort}`;
  const providerSettings = [
    `PAYMENTS_URL=${fakes}/payments`,
    `PAYMENTS_KEY=${FAKE_KEYS.payments}`,
    `PAYMENTS_WEBHOOK_SECRET=${FAKE_KEYS.webhook}`,
    `PUSH_URL=${fakes}/push/send`,
    `WALLET_URL=${fakes}/wallet`,
    `WALLET_KEY=${FAKE_KEYS.wallet}`,
    `SMTP_URL=smtp://${host}:${instance.smtpPort}`,
    'MAIL_FROM="Lampion <no-reply@lampion.test>"',
  ];
  const lines = [GENERATED, `WEB_URL=http://localhost:${instance.webPort}`, ...(providers ? providerSettings : [])];
  await writeFile(file, `${lines.join('\n')}\n`);
}
