import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { brightenScreen } from './brightenScreen';

const TAG = 'ticket';

const stayAwake = () => activateKeepAwakeAsync(TAG).then(() => () => deactivateKeepAwake(TAG));

// A device may refuse either, to save its battery. The ticket shows all the same.
function lightUp() {
  const changes = Promise.allSettled([stayAwake(), brightenScreen()]);
  return () => void changes.then((made) => Promise.allSettled(made.map(({ value: undo }) => undo?.())));
}

/** Keeps the screen awake and bright while it shows. */
export const useScannableScreen = () => useFocusEffect(lightUp);
