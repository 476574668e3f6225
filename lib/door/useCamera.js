import { useQuery } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';
import { prepareDecoder } from './hardware';

/**
 * `state` is `starting`, `ready`, or what keeps the camera off: `unasked`, `refused`, `blocked` in the phone's
 * settings, or `broken`. `mend` is the way out of each of those four.
 */
export function useCamera() {
  const [permission, ask, readAgain] = useCameraPermissions();
  const [failed, setFailed] = useState(false);
  const granted = Boolean(permission?.granted);
  const decoder = useQuery({
    queryKey: ['qrDecoder'],
    queryFn: () => prepareDecoder().then(() => true),
    enabled: granted,
    staleTime: 'static',
  });

  useEffect(() => {
    const returning = AppState.addEventListener('change', (state) => state === 'active' && !granted && readAgain());
    return () => returning.remove();
  }, [granted, readAgain]);

  function restart() {
    setFailed(false);
    decoder.refetch();
  }

  if (!permission) return { state: 'starting' };
  if (!granted && !permission.canAskAgain) return { state: 'blocked', mend: () => Linking.openSettings() };
  if (!granted) return { state: permission.status === 'denied' ? 'refused' : 'unasked', mend: () => ask() };
  if (failed || decoder.isError) return { state: 'broken', mend: restart };
  return { state: decoder.data ? 'ready' : 'starting', fail: () => setFailed(true) };
}
