import { openURL } from 'expo-linking';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from '../../lib/feedback/toast';
import { space } from '../../lib/theme/tokens';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

// 114 takes text messages, from those who cannot speak or hear.
const LINES = [
  { number: '17', scheme: 'tel' },
  { number: '112', scheme: 'tel' },
  { number: '114', scheme: 'sms' },
];

export function EmergencyNumbers() {
  const { t } = useTranslation(undefined, { keyPrefix: 'safety.emergency' });
  return (
    <Notice icon={Siren} tone="bad" title={t('title')} message={t('message')}>
      <Row wrap style={styles.lines}>
        {LINES.map(({ number, scheme }) => (
          <Card
            key={number}
            role="link"
            label={`${t(scheme, { number })}, ${t(number)}`}
            padding="s"
            gap={null}
            style={styles.line}
            onPress={() => openURL(`${scheme}:${number}`).catch(() => toast(t('noPhone', { number })))}
          >
            <Text variant="bigFigure">{number}</Text>
            <Text variant="label" tone="secondary">
              {t(number)}
            </Text>
          </Card>
        ))}
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ lines: { marginTop: space.xs }, line: { flexGrow: 1, alignItems: 'center' } });
