import ScanLine from 'lucide-react-native/icons/scan-line';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AttendeeFilters } from '../../components/door/AttendeeFilters';
import { AttendeeRow } from '../../components/door/AttendeeRow';
import { AttendeeSheet } from '../../components/door/AttendeeSheet';
import { EventStrip } from '../../components/events/EventStrip';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { List } from '../../components/ui/List';
import { RowBones } from '../../components/ui/Placeholder';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAttendees } from '../../lib/door/useAttendees';
import { useDoor } from '../../lib/door/useDoor';
import { useCheckIn } from '../../lib/door/useTicketActions';

const EVERYONE = { typed: '', status: null };

export default function AttendeesScreen({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'door' });
  const { eventId } = route.params;
  const list = useRef(null);
  const [filter, setFilter] = useState(EVERYONE);
  const [sheet, setSheet] = useState({ ticketId: null, visible: false });
  const door = useDoor(eventId);
  const attendees = useAttendees(eventId, filter);
  const desk = useCheckIn(eventId);

  const { tickets, counts } = attendees.data ?? {};
  const opened = tickets?.find(({ id }) => id === sheet.ticketId);
  const isFiltered = Boolean(filter.typed || filter.status);
  const hasNobody = !isFiltered && !attendees.isPlaceholderData && counts?.all === 0;
  const refetch = () => Promise.all([door.refetch(), attendees.refetch()]);

  function changeFilter(change) {
    setFilter({ ...filter, ...change });
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function open(ticket) {
    Keyboard.dismiss();
    setSheet({ ticketId: ticket.id, visible: true });
  }

  const toScanner = (
    <IconButton
      icon={ScanLine}
      kind="filled"
      label={t('scanner.title')}
      onPress={() => navigation.navigate('Scanner', { eventId }, { pop: true })}
    />
  );
  // While typing, the room above the keyboard goes to the results.
  const summary = door.data && !filter.typed && (
    <EventStrip event={door.data.event}>
      {!hasNobody && (
        <Text variant="labelStrong" tone="good">
          {t('arrivals', door.data.arrivals)}
        </Text>
      )}
    </EventStrip>
  );
  const emptiness = isFiltered ? 'attendees.noMatch' : 'attendees.nobody';
  const empty = (
    <EmptyState
      title={t(`${emptiness}.title`)}
      message={t(`${emptiness}.message`)}
      action={{
        kind: 'outlined',
        label: t(`${emptiness}.action`),
        onPress: () => (isFiltered ? changeFilter(EVERYONE) : navigation.navigate('Event', { eventId })),
      }}
    />
  );

  return (
    <Screen title={t('attendees.title')} action={toScanner} scroll={false} onRefresh={refetch}>
      {!hasNobody && <AttendeeFilters {...filter} counts={counts} onChange={changeFilter} />}
      <List
        ref={list}
        query={{ ...attendees, refetch }}
        items={tickets}
        header={summary}
        empty={empty}
        placeholder={<RowBones rows={7} picture={44} />}
        renderItem={(ticket) => (
          <AttendeeRow
            ticket={ticket}
            busy={desk.isBusy(ticket)}
            onOpen={() => open(ticket)}
            onCheckIn={() => desk.checkIn(ticket)}
          />
        )}
      />
      {opened && (
        <AttendeeSheet
          visible={sheet.visible}
          eventId={eventId}
          ticket={opened}
          refundsOpen={door.data?.refundsOpen ?? true}
          desk={desk}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </Screen>
  );
}
