import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { LanguageRow } from '../../components/settings/LanguageRow';
import { NotificationToggles } from '../../components/settings/NotificationToggles';
import { LinkRow } from '../../components/ui/LinkRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { confirmSignOut } from '../../lib/account/confirmSignOut';
import { useProfile, useUser } from '../../lib/account/useAccount';
import { toTab } from '../../navigation/toTab';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const profile = useProfile();
  const to = (route) => () => navigation.navigate(route);

  async function leave() {
    if (await confirmSignOut()) navigation.dispatch(toTab('Profile'));
  }

  return (
    <Screen title={t('settings.title')}>
      {profile && <NotificationToggles profile={profile} />}
      <RowGroup title={t('settings.general')}>
        <LanguageRow />
        {profile && (
          <LinkRow icon={Ban} tone="link" title={t('settings.blocked.title')} onPress={to('BlockedOrganisers')} />
        )}
        <LinkRow icon={Info} tone="link" title={t('settings.about.title')} onPress={to('About')} />
      </RowGroup>
      {user && (
        <RowGroup title={t('account.profile.account')}>
          <LinkRow
            icon={LogOut}
            tone="secondary"
            title={t('account.profile.signOut')}
            detail={user.email}
            arrow={null}
            onPress={leave}
          />
          <LinkRow
            icon={UserRoundX}
            tone="bad"
            titleTone="bad"
            title={t('settings.deletion.title')}
            onPress={to('DeleteAccount')}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
