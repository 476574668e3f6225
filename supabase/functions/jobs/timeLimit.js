// Well inside the one-minute lease. Adapters give up sooner; this catches whatever has no limit of its own.
const TIME_LIMIT_MS = 30_000;

export async function withinTimeLimit(work) {
  const { promise: overrun, reject } = Promise.withResolvers();
  const timer = setTimeout(() => reject(new Error('Timed out')), TIME_LIMIT_MS);
  try {
    return await Promise.race([work(), overrun]);
  } finally {
    clearTimeout(timer);
  }
}
