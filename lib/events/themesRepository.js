import { supabase } from '../backend/client';
import { send } from '../backend/requests';

export const fetchThemes = () => send(supabase.from('themes').select('id, slug, name, nameEn:name_en').order('sort'));
