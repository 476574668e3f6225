import { useTranslation } from 'react-i18next';
import { SignInInvitation } from '../components/account/SignInInvitation';
import { Screen } from '../components/ui/Screen';
import { useProfile } from '../lib/account/useAccount';
import NotFoundScreen from '../screens/NotFoundScreen';
import { TAB_ROUTES } from './routes';

/** Stands in for a screen until its visitor has signed in. The server, not this, is what protects the data. */
export function MembersOnly({ routeName, staff, children }) {
  const { t } = useTranslation();
  const profile = useProfile();
  if (profile) return staff && profile.role !== 'staff' ? <NotFoundScreen /> : children;

  const isTab = TAB_ROUTES.some((route) => route.name === routeName);
  return (
    <Screen title={t(isTab ? `common.tabs.${routeName}` : 'account.signIn')} leave={isTab ? null : 'back'}>
      <SignInInvitation routeName={routeName} />
    </Screen>
  );
}
