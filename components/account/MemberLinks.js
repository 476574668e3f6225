import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LogOut from 'lucide-react-native/icons/log-out';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { confirmSignOut } from '../../lib/account/confirmSignOut';
import { useAccount } from '../../lib/account/useAccount';
import { CountBadge } from '../ui/CountBadge';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';

const selectUnreadReplies = (account) => account.unreadReplies;

export function MemberLinks({ profile }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.profile' });
  const navigation = useNavigation();
  const unreadReplies = useAccount(selectUnreadReplies).data;
  const to = (route) => () => navigation.navigate(route);
  return (
    <>
      {profile.role === 'staff' && (
        <RowGroup>
          <LinkRow icon={LayoutDashboard} tone="link" title={t('staff')} onPress={to('Staff')} />
        </RowGroup>
      )}
      {profile.hosts ? (
        <RowGroup title={t('hosting')}>
          <LinkRow icon={ChartColumn} title={t('dashboard')} detail={t('dashboardDetail')} onPress={to('Dashboard')} />
          <LinkRow icon={CalendarPlus} title={t('createEvent')} onPress={to('EventForm')} />
        </RowGroup>
      ) : (
        <RowGroup title={t('hosting')}>
          <LinkRow
            icon={PartyPopper}
            title={t('becomeOrganiser')}
            detail={t('becomeOrganiserDetail')}
            onPress={to('BecomeOrganiser')}
          />
        </RowGroup>
      )}
      <RowGroup title={t('account')}>
        <LinkRow
          icon={ShieldCheck}
          tone="good"
          title={t('identity')}
          detail={t(`idStatus.${profile.idStatus}`)}
          onPress={to('VerifyIdentity')}
        />
        <LinkRow icon={MessagesSquare} tone="link" title={t('support')} onPress={to('Support')}>
          <CountBadge count={unreadReplies} />
        </LinkRow>
        <LinkRow icon={Settings} tone="secondary" title={t('settings')} onPress={to('Settings')} />
        <LinkRow icon={LogOut} tone="secondary" title={t('signOut')} arrow={null} onPress={confirmSignOut} />
      </RowGroup>
    </>
  );
}
