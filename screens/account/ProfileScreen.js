import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { MemberCard } from '../../components/account/MemberCard';
import { MemberLinks } from '../../components/account/MemberLinks';
import { SignInInvitation } from '../../components/account/SignInInvitation';
import { IconButton } from '../../components/ui/IconButton';
import { LinkRow } from '../../components/ui/LinkRow';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { useProfileQuery } from '../../lib/account/useAccount';
import { useRefetchOnFocus } from '../../lib/cache/useRefetchOnFocus';

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useRefetchOnFocus(useProfileQuery()).data;

  if (!profile) {
    return (
      <Screen title={t('common.tabs.Profile')} leave={null}>
        <SignInInvitation routeName="Profile" />
        <RowGroup>
          <LinkRow
            icon={Settings}
            tone="secondary"
            title={t('account.profile.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
      </Screen>
    );
  }

  const edit = (
    <IconButton icon={Pencil} label={t('account.edit.title')} onPress={() => navigation.navigate('EditProfile')} />
  );
  return (
    <Screen title={t('common.tabs.Profile')} leave={null} action={edit}>
      <MemberCard profile={profile} />
      {profile.suspended && <Notice icon={CircleAlert} tone="bad" message={t('errors.account_suspended')} />}
      <MemberLinks profile={profile} />
    </Screen>
  );
}
