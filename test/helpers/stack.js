import { startFakes } from '../../dev/fakes/server.js';
import { testInstance } from '../../dev/local/instances.js';
import { startSupabase, stopSupabase } from '../../dev/local/stack.js';
import { copyProject } from '../../dev/local/workdir.js';

/** Rebuilds the test instance and starts the fakes. Test workers find it through the environment (see backend.js). */
export async function startTestStack({ demo = false, providers = true } = {}) {
  await copyProject(testInstance, { demo });
  const backend = await startSupabase(testInstance, { rebuild: true, providers });
  const stopFakes = await startFakes(testInstance, backend);
  process.env.LAMPION_BACKEND = JSON.stringify(backend);

  async function stop() {
    await stopFakes();
    await stopSupabase(testInstance);
  }
  return { backend, stop };
}
