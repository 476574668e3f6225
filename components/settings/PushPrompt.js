import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { askPushPermission, usePushPermission } from '../../lib/notifications/usePushPermission';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const REMEDIES = {
  askable: { label: 'inbox.push.accept', apply: askPushPermission },
  blocked: { label: 'settings.openSystem', apply: () => Linking.openSettings() },
};

/** Shows only on a phone that could receive pushes and does not. */
export function PushPrompt() {
  const { t } = useTranslation();
  const remedy = REMEDIES[usePushPermission()];
  if (!remedy) return null;
  return (
    <Notice
      icon={BellOff}
      tone="waiting"
      title={t('settings.notifications.off')}
      message={t('settings.notifications.offDetail')}
    >
      <Button kind="outlined" small label={t(remedy.label)} onPress={remedy.apply} />
    </Notice>
  );
}
