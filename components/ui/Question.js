import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { questionSlot } from '../../lib/feedback/askToConfirm';
import { color, radius, space } from '../../lib/theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { DialogWindow } from './DialogWindow';
import { Column } from './Layout';
import { Text } from './Text';

export function Question() {
  const { t } = useTranslation();
  const question = useSyncExternalStore(questionSlot.subscribe, questionSlot.read);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), danger, answer } = question;
  return (
    <DialogWindow title={title} onClose={() => answer(false)}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centre}>
        <Card padding="xxl" gap="xl" style={styles.dialog}>
          <Column gap="s">
            <Text variant="heading">{title}</Text>
            <Text tone="secondary">{message}</Text>
          </Column>
          <Column gap="s">
            <Button kind="outlined" label={cancelLabel} onPress={() => answer(false)} />
            <Button tone={danger ? 'bad' : 'lantern'} label={confirmLabel} onPress={() => answer(true)} />
          </Column>
        </Card>
      </ScrollView>
    </DialogWindow>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: color.backdrop },
  centre: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: space.xxl },
  dialog: { width: '100%', maxWidth: 400, borderRadius: radius.large },
});
