import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { holderName, formatTicketLine } from '../../lib/door/wording';
import { useFormat } from '../../lib/format/useFormat';
import { color, radius } from '../../lib/theme/tokens';
import { printedCode } from '../../supabase/functions/_shared/rules/doorCodes';
import { EventCover } from '../events/EventCover';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { VerifiedTag } from './TicketTags';

/** Whose ticket was scanned, and for which event, as far as the server could say. */
export function VerdictCard({ ticket, event }) {
  const format = useFormat();
  if (!ticket && !event) return null;
  return (
    <Card padding="m" style={styles.card}>
      {ticket && (
        <IconRow
          leading={<Avatar person={ticket.holder} size={44} />}
          title={holderName(ticket)}
          detail={formatTicketLine(ticket)}
        >
          <VerifiedTag holder={ticket.holder} />
        </IconRow>
      )}
      {ticket && event && <Divider bold />}
      {event && (
        <Row gap="m">
          <EventCover event={event} square={44} />
          <Column fill>
            <Text variant="labelStrong" numberOfLines={ticket ? 1 : 2}>
              {event.title}
            </Text>
            <Text variant="label" tone="secondary">
              {[format.friendlyStart(event), ticket && printedCode(ticket.shortCode)].filter(Boolean).join(' · ')}
            </Text>
          </Column>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 0, borderRadius: radius.large, backgroundColor: color.page } });
