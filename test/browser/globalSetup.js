import { signInDemoPeople } from '../helpers/demoPeople.js';
import { startTestStack } from '../helpers/stack.js';
import { serveWebBuild } from './webBuild.js';

export default async function globalSetup() {
  const stack = await startTestStack({ demo: true });
  const stopWeb = await serveWebBuild(stack.backend);
  await signInDemoPeople();
  return async () => {
    stopWeb();
    await stack.stop();
  };
}
