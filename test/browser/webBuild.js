import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { appSettings, exportApp } from '../../dev/local/expo.js';
import { testInstance } from '../../dev/local/instances.js';

export const WEB_FOLDER = path.join(testInstance.workdir, 'web');

/** Serves a web build as any static host would. Returns the way to stop. */
export async function serveFolder(folder, port) {
  const server = createServer(sirv(folder, { single: true, ignores: false, etag: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return () => server.close().closeAllConnections();
}

export async function serveWebBuild(backend) {
  if (!process.env.KEEP_BUILD) await exportApp(WEB_FOLDER, appSettings(backend));
  return serveFolder(WEB_FOLDER, testInstance.webPort);
}
