import { Section } from '../ui/Section';
import { Shelf } from '../ui/Shelf';
import { Text } from '../ui/Text';
import { EVENT_CARD_WIDTH, EventCard } from './EventCard';

/** A titled row of events, which disappears when it has none. */
export function EventShelf({ title, note, action, events, width = 'grid' }) {
  if (events.length === 0) return null;
  return (
    <Section title={title} action={action}>
      {Boolean(note) && (
        <Text variant="label" tone="secondary">
          {note}
        </Text>
      )}
      <Shelf items={events} cardWidth={EVENT_CARD_WIDTH} width={width}>
        {(event, cardWidth) => <EventCard event={event} width={cardWidth} />}
      </Shelf>
    </Section>
  );
}
