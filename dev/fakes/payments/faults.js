import { once } from 'node:events';
import { HTTPException } from 'hono/http-exception';

const KEPT_CALLS = 5000;

function fail() {
  throw new HTTPException(503, { message: 'The provider is down' });
}

const hang = (signal) => once(signal, 'abort').then(fail);

/** How a call goes wrong. `act` does the operation; a transfer takes the status to end in. */
const MODES = {
  work: (act) => act(),
  fail,
  hang: (act, signal) => hang(signal),
  hang_after: (act, signal) => act() && hang(signal),
  lose_reply: (act) => act() && fail(),
  repeat: (act) => act() && act(),
  reject: (act) => act('failed'),
  stay_pending: (act) => act('pending'),
};

/** Records each call, and spoils those that a test has asked to. */
export function createFaults() {
  const planned = [];
  const calls = [];

  return {
    calls,
    /** Spoils the next `times` calls of `operation` (all of them by default) whose path or body holds `about`. */
    plan: ({ operation, mode, about = '', times = Infinity }) => planned.push({ operation, mode, about, times }),
    clear: () => planned.splice(0),
    play(call, act, signal) {
      if (calls.push(call) > KEPT_CALLS) calls.shift();
      const fault = planned.find(
        ({ operation, about, times }) =>
          operation === call.operation && times > 0 && JSON.stringify(call).includes(about),
      );
      if (!fault) return act();
      fault.times -= 1;
      return MODES[fault.mode](act, signal);
    },
  };
}
