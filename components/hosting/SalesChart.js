import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../lib/format/useFormat';
import { color } from '../../lib/theme/tokens';
import { dayOf, deviceWall } from '../../supabase/functions/_shared/rules/wallTime';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const TALLEST = 56;
const SHORTEST = 2;

function DayBar({ day, tickets, most }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.chart' });
  const format = useFormat();
  const isToday = day === dayOf(deviceWall());
  const label = t('bar', { count: tickets, day: format.day(day, 'long') });
  return (
    <Column fill centred gap="xs" accessible role="img" aria-label={label}>
      <Text variant="small" tone={isToday ? 'lantern' : 'text'} maxFontSizeMultiplier={1.2}>
        {tickets}
      </Text>
      <View style={[styles.bar, isToday && styles.today, { height: Math.max(SHORTEST, (TALLEST * tickets) / most) }]} />
      <Text variant="small" tone={isToday ? 'text' : 'secondary'} maxFontSizeMultiplier={1.2}>
        {isToday ? t('today') : format.day(day, 'weekday')}
      </Text>
    </Column>
  );
}

export function SalesChart({ days }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.chart' });
  const format = useFormat();
  const most = Math.max(...days.map(({ tickets }) => tickets));
  return (
    <Card padding="m" gap="s">
      <Row spread wrap gap="xs">
        <Text variant="strong">{t('title')}</Text>
        <Text variant="label" tone="secondary">
          {t('span', { from: format.day(days[0].day, 'dayMonth'), to: format.day(days.at(-1).day, 'dayMonth') })}
        </Text>
      </Row>
      {most === 0 ? (
        <Text variant="label" tone="secondary">
          {t('none')}
        </Text>
      ) : (
        <Row style={styles.bars}>
          {days.map((sales) => (
            <DayBar key={sales.day} most={most} {...sales} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end', gap: 0 },
  bar: {
    width: '66%',
    borderRadius: 2,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: color.outline,
  },
  today: { backgroundColor: color.lantern },
});
