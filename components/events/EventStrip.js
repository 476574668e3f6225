import { StyleSheet } from 'react-native';
import { useFormat } from '../../lib/format/useFormat';
import { space } from '../../lib/theme/tokens';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { EventCover } from './EventCover';

/** Names the event that something is about. `above` and `children` go around its title and date. */
export function EventStrip({ event, above, trailing, children, ...card }) {
  const format = useFormat();
  return (
    <Card padding="s" style={styles.card} {...card}>
      <EventCover event={event} square={64} />
      <Column fill style={styles.words}>
        {above}
        <Text variant="strong" numberOfLines={2}>
          {event.title}
        </Text>
        {Boolean(event.localStart) && (
          <Text variant="label" tone="secondary">
            {[format.friendlyStart(event), event.city].filter(Boolean).join(' · ')}
          </Text>
        )}
        {children}
      </Column>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.m },
  words: { gap: 2 },
});
