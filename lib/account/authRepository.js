import AsyncStorage from '@react-native-async-storage/async-storage';
import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import { AppState } from 'react-native';
import { AppError } from '../AppError';
import { SESSION_KEY, supabase } from '../backend/client';
import { isOnline } from '../backend/connection';

function throwIfFailed({ error }, refusal) {
  if (!error) return;
  const unreachable = isAuthRetryableFetchError(error) || !error.status || error.status >= 500;
  if (unreachable) throw new AppError('sign_in_unreachable', { cause: error });
  throw new AppError(error.status === 429 ? 'sign_in_too_often' : refusal, { cause: error });
}

export async function sendCode(email, language) {
  throwIfFailed(await supabase.auth.signInWithOtp({ email, options: { data: { language } } }), 'email_invalid');
}

export async function checkCode(email, token) {
  throwIfFailed(await supabase.auth.verifyOtp({ email, token, type: 'email' }), 'code_wrong');
}

/** The sign-in mail's template reads its language from the sign-in, not from the profile. */
export const setMailLanguage = (language) => supabase.auth.updateUser({ data: { language } });

export async function revokeSession() {
  if (isOnline()) await supabase.auth.signOut({ scope: 'local' });
  // The SDK keeps its session when it cannot reach the server, and signing out must work offline too.
  await AsyncStorage.removeItem(SESSION_KEY);
}

/** Calls back with `{ id, email }`, or with null once nobody is signed in. Being offline is never taken for that. */
export function watchUser(onChange) {
  const { data } = supabase.auth.onAuthStateChange((event, session) => {
    if (session) onChange({ id: session.user.id, email: session.user.email });
    else if (event === 'SIGNED_OUT') onChange(null);
  });
  supabase.auth.getSession().then((reply) => reply.data.session || reply.error || onChange(null));

  const appState = AppState.addEventListener('change', (state) =>
    state === 'active' ? supabase.auth.startAutoRefresh() : supabase.auth.stopAutoRefresh(),
  );
  return () => {
    data.subscription.unsubscribe();
    appState.remove();
  };
}
