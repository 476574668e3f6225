import { parseArgs } from 'node:util';
import { connectSql } from '../local/clients.js';
import { progressPrinter, readCount, runCommand } from '../local/commandLine.js';
import { devInstance } from '../local/instances.js';
import { startSupabase } from '../local/stack.js';
import { readListings } from './files.js';
import { loadListings } from './load.js';

await runCommand(async () => {
  const { values, positionals } = parseArgs({ options: { events: { type: 'string' } }, allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Usage: npm run load -- FILE [--events N]');
  const events = values.events === undefined ? undefined : readCount('events', values.events);
  const listings = await readListings(positionals[0]);

  const sql = connectSql((await startSupabase(devInstance)).databaseUrl);
  const added = await loadListings(sql, listings, { events, onProgress: progressPrinter('Loading') }).finally(sql.end);
  console.log(`Added ${added.toLocaleString('en')} events.`);
});
