import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeStep } from '../../components/account/CodeStep';
import { EmailStep } from '../../components/account/EmailStep';
import { ProfileStep } from '../../components/account/ProfileStep';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { arriveAsMember } from '../../lib/account/arriveAsMember';
import { passWelcome } from '../../lib/account/session';
import { useProfileQuery, useUser } from '../../lib/account/useAccount';
import { takeInterruptedAction } from '../../lib/account/useAsMember';

/** E-mail, code, then profile for someone new. They are one route, so that leaving it lands where the person was. */
export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const profile = useProfileQuery();
  const [request, setRequest] = useState({ email: '', sent: false });

  function leave() {
    passWelcome();
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Tabs');
  }

  const finish = useEffectEvent(async () => {
    const interrupted = takeInterruptedAction();
    leave();
    await arriveAsMember();
    interrupted?.();
  });

  // The profile exists before its photo is sent, and the form must stay until both are done.
  const [settingUp, setSettingUp] = useState(false);
  const isMember = Boolean(profile.data) && !settingUp;
  useEffect(() => {
    if (isMember) finish();
  }, [isMember]);
  useEffect(() => () => void takeInterruptedAction(), []);

  const changeEmail = () => setRequest({ ...request, sent: false });
  if (!user && request.sent) return <CodeStep email={request.email} onChangeEmail={changeEmail} />;
  if (!user) {
    return (
      <EmailStep
        email={request.email}
        interrupts={navigation.canGoBack()}
        onSent={(email) => setRequest({ email, sent: true })}
        onLeave={leave}
      />
    );
  }
  if (profile.data === null || settingUp) return <ProfileStep onSettingUp={setSettingUp} onSignedOut={changeEmail} />;
  return (
    <Screen title={t('account.signIn')} leave="close" onLeave={leave}>
      <QueryState query={profile}>{() => null}</QueryState>
    </Screen>
  );
}
