import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient } from '@supabase/supabase-js';
import { missingSettings, settings } from '../settings';
import { fetchAndTrackConnection } from './connection';

export const SESSION_KEY = 'lampion.session';

/** Null when a setting is missing, in which case App shows that and nothing else. */
export const supabase = missingSettings.length
  ? null
  : createClient(settings.supabaseUrl, settings.supabaseKey, {
      auth: { storage: AsyncStorage, storageKey: SESSION_KEY, detectSessionInUrl: false },
      global: { fetch: fetchAndTrackConnection },
    });
