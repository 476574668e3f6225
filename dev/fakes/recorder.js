import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';

const KEPT_RECORDS = 20_000;

const outage = () => new HTTPException(503, { message: 'The provider is down' });

/**
 * What the push, mail and wallet fakes share: a record of what they accepted, and a mode that tests set.
 * - `work`: accepts.
 * - `fail`: refuses.
 * - `hang`: says nothing until the mode changes, then refuses.
 * - `lose_reply`: accepts but reports a failure, so that the sender repeats itself.
 */
export function createRecorder() {
  const records = [];
  const hanging = [];
  let mode = 'work';

  async function accept(...arrivals) {
    const modeOnArrival = mode;
    if (modeOnArrival === 'hang') await new Promise((release) => hanging.push(release));
    if (modeOnArrival === 'work' || modeOnArrival === 'lose_reply') {
      records.push(...arrivals);
      records.splice(0, records.length - KEPT_RECORDS);
    }
    if (modeOnArrival !== 'work') throw outage();
  }

  const controls = new Hono()
    .get('/records', (context) => {
      const wanted = Object.entries(context.req.query());
      return context.json(records.filter((record) => wanted.every(([field, value]) => record[field] === value)));
    })
    .get('/hanging', (context) => context.json(hanging.length))
    .put('/mode/:mode', (context) => {
      mode = context.req.param('mode');
      for (const release of hanging.splice(0)) release();
      return context.json(mode);
    });

  return { accept, controls };
}
