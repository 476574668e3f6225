import { useEffect } from 'react';
import { useOfflineAnnouncement } from '../components/ui/OfflineNotice';
import { watchUser } from '../lib/account/authRepository';
import { switchUser } from '../lib/account/session';
import { useFreshAccount } from '../lib/account/useAccount';
import { useLanguageSync } from '../lib/account/useLanguageSync';
import { watchNetwork } from '../lib/backend/connection';
import { keepCacheFresh } from '../lib/cache/freshness';
import { useFavouritesUpkeep } from '../lib/favourites/storedFavourites';
import { usePush } from '../lib/notifications/usePush';
import { useTicketsUpkeep } from '../lib/tickets/storedTickets';
import { openPath } from '../navigation/openPath';

/** What runs for as long as the app does, whatever the screen. */
export function BackgroundWork() {
  useEffect(() => watchNetwork(), []);
  useEffect(() => keepCacheFresh(), []);
  useEffect(() => watchUser(switchUser), []);
  useFreshAccount();
  useTicketsUpkeep();
  useFavouritesUpkeep();
  useLanguageSync();
  usePush(openPath);
  useOfflineAnnouncement();
  return null;
}
