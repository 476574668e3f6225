import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { appSettings, exportApp } from '../../dev/local/expo.js';
import { testInstance } from '../../dev/local/instances.js';

export const WEB_FOLDER = path.join(testInstance.workdir, 'web');

/** Exports the web build for `backend` and serves it as any static host would. Returns the way to stop. */
export async function serveWebBuild(backend) {
  if (!process.env.KEEP_BUILD) await exportApp(WEB_FOLDER, appSettings(backend));
  const server = createServer(sirv(WEB_FOLDER, { single: true, ignores: false })).listen(
    testInstance.webPort,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return () => server.close().closeAllConnections();
}
