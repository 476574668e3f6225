import { supabase } from '../backend/client';
import { rpc, send } from '../backend/requests';

const PAGE_SIZE = 30;

/** Newest first. `before` is the previous page's `next`. */
export async function fetchNotices(before, options) {
  const query = supabase
    .from('notifications')
    .select('id, kind, data, createdAt:created_at, readAt:read_at')
    .order('id', { ascending: false })
    .limit(PAGE_SIZE + 1);
  const rows = await send(before ? query.lt('id', before) : query, options);
  const notices = rows.slice(0, PAGE_SIZE);
  return { notices, next: rows.length > PAGE_SIZE ? notices.at(-1).id : null };
}

/** Resolves to how many are still unread. */
export const markReadUpTo = (id) => rpc('mark_notifications_read', { up_to_id: id });
