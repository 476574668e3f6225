import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../lib/theme/tokens';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';

export function SaveButtons({ isLive, busyWith, onSubmit }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.form' });
  const submitting = (intent) => ({
    busy: busyWith === intent,
    disabled: busyWith !== null && busyWith !== intent,
    style: [styles.button, styles[intent]],
    onPress: () => onSubmit(intent),
  });
  return (
    <Row wrap>
      {!isLive && <Button kind="outlined" label={t('saveDraft')} {...submitting('draft')} />}
      <Button label={t(isLive ? 'saveChanges' : 'publish')} {...submitting('publish')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, paddingHorizontal: space.s },
  draft: { flexGrow: 1 },
  publish: { flexGrow: 4 },
});
