import { useEffect, useId, useSyncExternalStore } from 'react';
import { createSlot } from '../../lib/feedback/slot';
import { Question } from './Question';
import { ToastBar } from './ToastBar';

const hosts = createSlot();

/** Shows toasts and questions. The app and each open Sheet have one, and only the frontmost draws. */
export function Feedback() {
  const id = useId();
  useEffect(() => {
    hosts.fill([...(hosts.read() ?? []), id]);
    return () => hosts.fill(hosts.read().filter((other) => other !== id));
  }, [id]);

  if (useSyncExternalStore(hosts.subscribe, hosts.read)?.at(-1) !== id) return null;
  return (
    <>
      <ToastBar />
      <Question />
    </>
  );
}
