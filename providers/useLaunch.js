import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { restoreSession } from '../lib/account/session';
import { restoreLanguage } from '../lib/i18n/i18n';
import { fontFiles } from '../lib/theme/fontFiles';

preventAutoHideAsync();

/** Whether what the first screen needs has been read from the device. None of it waits for the network. */
export function useLaunch() {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (ready) hide();
    else Promise.allSettled([loadAsync(fontFiles), restoreSession(), restoreLanguage()]).then(() => setReady(true));
  }, [ready]);
  return ready;
}
