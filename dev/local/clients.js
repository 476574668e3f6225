import { createClient } from '@supabase/supabase-js';
import postgres from 'postgres';

// Node 20 has no WebSocket, which the SDK looks for although Lampion never uses Realtime.
class NoRealtime {}

export const connectSdk = (url, key) =>
  createClient(url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    realtime: { transport: NoRealtime },
  });

export const connectSql = (databaseUrl, options) =>
  postgres(databaseUrl, { max: 4, idle_timeout: 1, onnotice: () => {}, ...options });
