import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import { runsInDocker } from './supabaseCommand.js';

function networkAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new Error('This computer is on no network that a phone could share.');
  return found.address;
}

function relayToLoopback(host, port) {
  const relay = createServer((phone) => pipeline(phone, connect(port, '127.0.0.1'), phone, () => {}));
  return once(relay.listen(port, host), 'listening');
}

/** Lets a phone on the same network reach the local back end, and returns the addresses that it must use. */
export async function openToNetwork(backend) {
  const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? networkAddress();
  const portOf = (name) => Number(new URL(backend[name]).port);
  // With Docker, both already listen on every interface.
  if (!(await runsInDocker()))
    await Promise.all(['url', 'fakesUrl'].map((name) => relayToLoopback(host, portOf(name))));
  const moved = ['url', 'fakesUrl', 'webUrl'].map((name) => [name, `http://${host}:${portOf(name)}`]);
  return { ...backend, ...Object.fromEntries(moved) };
}
