import { useAccount } from '../account/useAccount';

const selectUnread = (account) => account.unreadNotifications;

export const useUnreadCount = () => useAccount(selectUnread).data ?? 0;
