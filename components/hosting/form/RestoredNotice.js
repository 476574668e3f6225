import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { askToConfirm } from '../../../lib/feedback/askToConfirm';
import { space } from '../../../lib/theme/tokens';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function RestoredNotice({ onStartOver }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting' });

  async function confirm() {
    if (await askToConfirm({ ...t('questions.startOver', { returnObjects: true }), danger: true })) onStartOver();
  }

  return (
    <Notice icon={PencilLine} message={t('form.restored')}>
      <Button kind="plain" small label={t('form.startOver')} style={styles.link} onPress={confirm} />
    </Notice>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginLeft: -space.s, marginVertical: -space.m } });
