import { supabase } from './client';
import { send } from './requests';

/** The smallest request there is. Only its effect on the connection's state matters. */
export const pingServer = () => send(supabase.from('themes').select('id').limit(1)).catch(() => {});
