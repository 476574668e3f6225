import { useEffect, useSyncExternalStore } from 'react';
import { questionSlot } from '../../lib/feedback/askToConfirm';
import { createSlot } from '../../lib/feedback/slot';
import { Question } from './Question';
import { ToastBar } from './ToastBar';

const layers = createSlot([]);

const useIsFrontmost = (layer) => useSyncExternalStore(layers.subscribe, () => layers.read().at(-1) === layer);

export const useIsUnderSheet = (layer) =>
  useSyncExternalStore(layers.subscribe, () => layers.read().slice(0, -1).includes(layer));

/** Whether a sheet or a question stands over the Feedback of this `layer`. */
export function useIsCovered(layer) {
  const asking = useSyncExternalStore(questionSlot.subscribe, questionSlot.read) !== null;
  return !useIsFrontmost(layer) || asking;
}

/** Shows toasts and questions. The app and each open Sheet have one, and only the frontmost draws. */
export function Feedback({ layer }) {
  useEffect(() => {
    layers.fill([...layers.read(), layer]);
    return () => layers.fill(layers.read().filter((other) => other !== layer));
  }, [layer]);

  if (!useIsFrontmost(layer)) return null;
  return (
    <>
      <ToastBar />
      <Question />
    </>
  );
}
