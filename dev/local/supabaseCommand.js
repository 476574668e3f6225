import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const HOW_TO_INSTALL = `The "supabase" command is not on your PATH.
Install the Supabase CLI (https://supabase.com/docs/guides/local-development/cli/getting-started), which needs Docker.
To run the app on a hosted project instead, copy .env.example to .env and fill it in.`;

async function run(args) {
  try {
    return (await promisify(execFile)('supabase', args)).stdout;
  } catch (error) {
    if (error.code === 'ENOENT') throw new Error(HOW_TO_INSTALL);
    throw new Error(`supabase ${args.join(' ')} failed:\n${error.stdout}${error.stderr}`);
  }
}

/** The stock CLI runs in Docker and reads its ports from config.toml. Docker-free emulators of it take `--port`. */
export const runsInDocker = async () => !(await run(['--help'])).includes('--port');

export async function supabase(instance, ...args) {
  const port = (await runsInDocker()) ? [] : ['--port', String(instance.apiPort)];
  return run([...args, '--workdir', instance.workdir, ...port]);
}

/** An instance's addresses and keys. They come from the command alone, so tooling can only ever reach a local one. */
export async function describe(instance) {
  const status = JSON.parse(await supabase(instance, 'status', '-o', 'json'));
  return {
    url: status.API_URL,
    anonKey: status.ANON_KEY,
    serviceKey: status.SERVICE_ROLE_KEY,
    databaseUrl: status.DB_URL,
    mailpitUrl: status.MAILPIT_URL,
    logFile: /codes: (.+)/.exec(await supabase(instance, 'status'))?.[1],
    fakesUrl: `http://127.0.0.1:${instance.fakesPort}`,
    webUrl: `http://localhost:${instance.webPort}`,
  };
}
