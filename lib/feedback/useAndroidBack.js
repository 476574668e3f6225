import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's Back undo a step within the screen, instead of leaving it. */
export function useAndroidBack(onBack) {
  const focused = useIsFocused();
  const stepBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !focused) return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => back.remove();
  }, [focused]);
}
