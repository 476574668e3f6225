import { useTranslation } from 'react-i18next';
import { SignInInvitation } from '../../components/account/SignInInvitation';
import { DeletionEffects } from '../../components/settings/DeletionEffects';
import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/Notice';
import { hasUsableData, QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useUser } from '../../lib/account/useAccount';
import { useDeleteAccount, useDeletionPreview } from '../../lib/account/useAccountDeletion';
import { askToConfirm } from '../../lib/feedback/askToConfirm';
import { toast } from '../../lib/feedback/toast';
import { toTab } from '../../navigation/toTab';

/** Needs a sign-in but no profile, so that someone who never finished theirs can leave too. */
export default function DeleteAccountScreen({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.deletion' });
  const user = useUser();
  const preview = useDeletionPreview();
  const deletion = useDeleteAccount(() => {
    navigation.dispatch(toTab('Home'));
    toast(t('done'));
  });

  if (!user) {
    return (
      <Screen title={t('title')}>
        <SignInInvitation routeName={route.name} />
      </Screen>
    );
  }

  async function confirm() {
    const question = { title: t('question'), message: t('warning', { email: user.email }), confirmLabel: t('confirm') };
    if (await askToConfirm({ ...question, danger: true })) deletion.mutate();
  }

  const footer = hasUsableData(preview) && (
    <>
      <ErrorNotice error={deletion.error} />
      <Button tone="bad" label={t('action')} busy={deletion.isPending} onPress={confirm} />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <QueryState query={preview}>{(effects) => <DeletionEffects {...effects} />}</QueryState>
    </Screen>
  );
}
