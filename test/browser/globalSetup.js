import { startTestStack } from '../helpers/stack.js';
import { serveWebBuild } from './webBuild.js';

const DEMO_LOGINS = ['lea', 'malik', 'ines', 'hugo', 'nora'];

// Signed in once, here: two workers asking for one address's code would void each other's.
async function signInDemoPeople() {
  const { signIn } = await import('../helpers/people.js');
  const people = DEMO_LOGINS.map(async (name) => {
    const { id, email, session } = await signIn(`${name}@lampion.test`);
    return [name, { id, email, session }];
  });
  process.env.LAMPION_DEMO = JSON.stringify(Object.fromEntries(await Promise.all(people)));
}

export default async function globalSetup() {
  const stack = await startTestStack({ demo: true });
  const stopWeb = await serveWebBuild(stack.backend);
  await signInDemoPeople();
  return async () => {
    stopWeb();
    await stack.stop();
  };
}
