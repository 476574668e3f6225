import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenEvent } from '../../lib/events/useOpenEvent';
import { useFormat } from '../../lib/format/useFormat';
import { size, space } from '../../lib/theme/tokens';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { CardFoot } from './CardFoot';
import { EventCover } from './EventCover';
import { EventTags } from './EventTags';
import { HeartButton } from './HeartButton';

export const EVENT_CARD_WIDTH = 230;

/** The upright card of a row. A `preview` only shows what guests will see. */
export const EventCard = memo(function EventCard({ event, width = EVENT_CARD_WIDTH, preview }) {
  const format = useFormat();
  const openEvent = useOpenEvent();
  const link = !preview && { role: 'link', onPress: () => openEvent(event) };
  return (
    <View style={{ width }}>
      <Card padding={null} gap={null} style={styles.grow} {...link}>
        <View>
          <EventCover event={event} style={styles.cover} />
          <Row wrap gap="xs" style={styles.tags}>
            <EventTags event={event} />
          </Row>
          <Row style={styles.plate}>
            <Tag smoked label={format.friendlyStart(event)} />
          </Row>
        </View>
        <Column gap="xs" style={[styles.grow, styles.words]}>
          <Text variant="strong" numberOfLines={2}>
            {event.title}
          </Text>
          <CardFoot event={event} />
        </Column>
      </Card>
      {!preview && <HeartButton event={event} style={styles.heart} />}
    </View>
  );
});

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  cover: { width: '100%', aspectRatio: 16 / 9 },
  tags: { position: 'absolute', top: space.s, left: space.s, right: size.touch + space.m },
  plate: { position: 'absolute', left: space.s, right: space.s, bottom: space.s },
  words: { padding: space.m, justifyContent: 'space-between' },
  heart: { position: 'absolute', top: 6, right: 6 },
});
