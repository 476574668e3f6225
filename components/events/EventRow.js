import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOn } from '../../lib/events/eventState';
import { useOpenEvent } from '../../lib/events/useOpenEvent';
import { useFormat } from '../../lib/format/useFormat';
import { space } from '../../lib/theme/tokens';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { CardFoot } from './CardFoot';
import { EventCover } from './EventCover';
import { EventTags } from './EventTags';
import { HeartButton } from './HeartButton';

/** The compact card of every list. An event that is over or called off is greyed. */
export const EventRow = memo(function EventRow({ event, undoable }) {
  const format = useFormat();
  const openEvent = useOpenEvent();
  const greyed = !isOn(event);
  return (
    <View style={styles.grow}>
      <Card role="link" padding="s" style={[styles.grow, styles.card]} onPress={() => openEvent(event)}>
        <EventCover event={event} square={86} style={greyed && styles.greyed} />
        <Column fill style={styles.words}>
          <Text variant="label" tone="secondary" style={styles.besideHeart}>
            {format.friendlyStart(event)}
          </Text>
          <Text variant="strong" tone={greyed ? 'secondary' : 'text'} numberOfLines={2} style={styles.title}>
            {event.title}
          </Text>
          <CardFoot event={event}>
            <EventTags event={event} />
          </CardFoot>
        </Column>
      </Card>
      <HeartButton event={event} kind="plain" undoable={undoable} style={styles.heart} />
    </View>
  );
});

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.m },
  words: { alignSelf: 'stretch', justifyContent: 'space-around', gap: 2 },
  besideHeart: { marginRight: 28 },
  title: { lineHeight: 20, marginRight: space.xl },
  greyed: { opacity: 0.35 },
  heart: { position: 'absolute', top: 0, right: 0 },
});
