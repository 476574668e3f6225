import { useEffect, useState } from 'react';

/** `[secondsLeft, restart]`. It reads the clock, since timers stop while the person is in their mail app. */
export function useCountdown(seconds) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const left = Math.max(0, seconds - Math.max(0, Math.round((now - startedAt) / 1000)));
  const running = left > 0;

  useEffect(() => {
    if (!running) return undefined;
    const ticking = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(ticking);
  }, [running]);

  return [left, () => setStartedAt(Date.now())];
}
