import { useEffect } from 'react';
import { refreshAccount, useProfile, useUser } from '../account/useAccount';
import { useOnline } from '../backend/connection';
import { watchPushes } from './pushService';
import { registerPhone, silencePhone } from './registration';
import { usePushPermission } from './usePushPermission';

/** Keeps this phone registered for whoever is signed in, and hands `onTap` the path of a tapped push. It never prompts. */
export function usePush(onTap) {
  const signedIn = Boolean(useUser());
  const memberId = useProfile()?.id;
  const allowed = usePushPermission() === 'granted';
  const online = useOnline();

  useEffect(() => {
    if (!signedIn) silencePhone();
    else if (memberId && allowed && online) registerPhone();
  }, [signedIn, memberId, allowed, online]);

  useEffect(() => watchPushes({ onReceive: refreshAccount, onTap }), [onTap]);
}
