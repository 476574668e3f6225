import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { statusOf } from '../../lib/events/eventState';
import { useFormat } from '../../lib/format/useFormat';
import { hasFigures } from '../../lib/hosting/hostedEventState';
import { size, space } from '../../lib/theme/tokens';
import { EventCover } from '../events/EventCover';
import { PrivateTag, StatusTag } from '../events/EventTags';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DoorButtons } from './DoorButtons';
import { SeatsSold } from './SeatsSold';

function Revenue({ event: { priceCents, grossCents, netCents } }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (priceCents === 0 && grossCents === 0) return t('common.free');
  return (
    <>
      {t('hosting.figures.grossAmount', { amount: format.money(grossCents) })}
      {' · '}
      <Text variant="labelStrong">{t('hosting.figures.netAmount', { amount: format.money(netCents) })}</Text>
    </>
  );
}

export const HostedEventCard = memo(function HostedEventCard({ event, onShare }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting' });
  const format = useFormat();
  const navigation = useNavigation();
  const status = statusOf(event);
  const hasLink = status === 'published' && event.visibility === 'private';
  const open = () => navigation.navigate(status === 'draft' ? 'EventForm' : 'ManageEvent', { eventId: event.id });

  return (
    <Card padding={null} gap={null}>
      <Touchable role="link" style={styles.summary} onPress={open}>
        <Row gap="m" style={hasLink && styles.besideLink}>
          <EventCover event={event} square={64} />
          <Column fill gap="xs">
            <Text variant="strong" numberOfLines={2}>
              {event.title || t('untitled')}
            </Text>
            <Row wrap style={styles.facts}>
              <Text variant="label" tone="secondary" shrink>
                {event.localStart ? format.friendlyStart(event) : t('dashboard.undated')}
              </Text>
              <Row wrap gap="xs">
                <StatusTag event={event} />
                <PrivateTag event={event} />
              </Row>
            </Row>
          </Column>
        </Row>
        {hasFigures(event) && (
          <SeatsSold event={event}>
            <Revenue event={event} />
          </SeatsSold>
        )}
      </Touchable>
      {hasLink && (
        <IconButton
          icon={Link}
          tone="link"
          label={t('dashboard.shareLink', { title: event.title })}
          style={styles.link}
          onPress={() => onShare(event)}
        />
      )}
      {status === 'published' && event.sold > 0 && <DoorButtons event={event} style={styles.door} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { padding: space.m, gap: space.m },
  besideLink: { marginRight: size.touch + space.s },
  facts: { columnGap: 6, rowGap: space.xs },
  link: { position: 'absolute', top: space.xl, right: space.m },
  door: { paddingHorizontal: space.m, paddingBottom: space.m },
});
