import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenEvent } from '../../lib/events/useOpenEvent';
import { useFormat } from '../../lib/format/useFormat';
import { radius, size, space } from '../../lib/theme/tokens';
import { EventCover } from '../events/EventCover';
import { HeartButton } from '../events/HeartButton';
import { Price } from '../events/Price';
import { Card } from '../ui/Card';
import { Fade } from '../ui/Fade';
import { Column, Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

export const FEATURED_CARD_WIDTH = 340;

export const FeaturedCard = memo(function FeaturedCard({ event, width }) {
  const { t } = useTranslation();
  const format = useFormat();
  const openEvent = useOpenEvent();
  return (
    <View style={{ width }}>
      <Card role="link" padding={null} gap={null} style={styles.card} onPress={() => openEvent(event)}>
        <EventCover full event={event} style={StyleSheet.absoluteFill} />
        <Row style={styles.plate}>
          <Tag smoked icon={Sparkles} tone="lantern" label={t('event.teamPick')} />
        </Row>
        <Column gap="xs" style={styles.words}>
          <Fade quick />
          <Text variant="heading" role="none" numberOfLines={2}>
            {event.title}
          </Text>
          <Row>
            <Text variant="label" fill>
              {format.friendlyStart(event)} · {event.city}
            </Text>
            {event.seatsLeft === 0 ? <Tag tone="bad" label={t('cards.soldOut')} /> : <Price cents={event.priceCents} />}
          </Row>
        </Column>
      </Card>
      <HeartButton event={event} style={styles.heart} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 220, borderRadius: radius.large, justifyContent: 'space-between' },
  plate: { margin: space.m, marginRight: size.touch + space.l },
  words: { padding: space.l, paddingTop: space.huge, paddingBottom: space.m },
  heart: { position: 'absolute', top: space.s, right: space.s },
});
