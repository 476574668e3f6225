import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { holderName, formatTicketLine } from '../../lib/door/wording';
import { space } from '../../lib/theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LinkRow } from '../ui/LinkRow';
import { StatusTag } from './TicketTags';

export function AttendeeRow({ ticket, busy, onOpen, onCheckIn }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'door.attendees' });
  const name = holderName(ticket);
  const isExpected = ticket.status === 'valid';
  return (
    <Card padding={null} gap={null} style={styles.card}>
      <LinkRow
        leading={<Avatar person={ticket.holder} />}
        title={name}
        detail={ticket.isHolderBarred ? `${formatTicketLine(ticket)} · ${t('barred')}` : formatTicketLine(ticket)}
        arrow={null}
        style={styles.holder}
        onPress={onOpen}
      >
        {!isExpected && <StatusTag ticket={ticket} brief />}
      </LinkRow>
      {isExpected && (
        <Button
          kind="outlined"
          small
          label={t('checkIn')}
          aria-label={t('checkInNamed', { name, serial: ticket.serial })}
          busy={busy}
          style={styles.action}
          onPress={onCheckIn}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  holder: { flex: 1, paddingVertical: space.xs },
  action: { maxWidth: '40%', marginRight: 10 },
});
