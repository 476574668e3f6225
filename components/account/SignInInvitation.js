import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfileQuery, useUser } from '../../lib/account/useAccount';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';

/** What a members' screen shows to someone whose profile is missing, or not read yet. */
export function SignInInvitation({ routeName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const profile = useProfileQuery();
  const words = (part) => t([`account.invite.${routeName}.${part}`, `account.invite.other.${part}`]);
  const label = t(user ? 'account.finishProfile' : 'account.signIn');
  const invitation = (
    <EmptyState
      title={words('title')}
      message={words('message')}
      action={{ label, onPress: () => navigation.navigate('Welcome') }}
    />
  );
  return user ? <QueryState query={profile}>{() => invitation}</QueryState> : invitation;
}
