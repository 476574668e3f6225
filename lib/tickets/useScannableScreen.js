import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { brightenScreen } from './brightenScreen';

const TAG = 'ticket';

const stayAwake = () => activateKeepAwakeAsync(TAG).then(() => () => deactivateKeepAwake(TAG));

// A device may refuse either, to save its battery. The ticket shows all the same.
function lightUp() {
  const changes = Promise.allSettled([stayAwake(), brightenScreen()]);
  return () => void changes.then((made) => Promise.allSettled(made.map(({ value: undo }) => undo?.())));
}

// iOS would keep the brightness in every other app, until the phone is locked.
function lightUpWhileInFront() {
  let dim = lightUp();
  function follow(state) {
    if (state === 'active') {
      dim ??= lightUp();
    } else {
      dim?.();
      dim = null;
    }
  }
  const appState = AppState.addEventListener('change', follow);
  return () => {
    appState.remove();
    dim?.();
  };
}

/** Keeps the screen awake and bright while it shows. */
export const useScannableScreen = () => useFocusEffect(lightUpWhileInFront);
