import { StyleSheet } from 'react-native';
import { color, space } from '../../lib/theme/tokens';
import { Banner } from '../events/Banner';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { AgeFact, PlaceFact, TimeFact, VerifiedFact } from './Facts';
import { OrganiserRow } from './OrganiserRow';

/** An event's page as guests will read it, with nothing to press. */
export const EventPreview = ({ event }) => (
  <Card padding={null} gap={null} style={styles.page}>
    <Banner event={event} />
    <Column gap="m" style={styles.words}>
      <Text variant="display" aria-level={2}>
        {event.title}
      </Text>
      <OrganiserRow organiser={event.organiser} />
      <TimeFact event={event} />
      <PlaceFact event={event} />
      <AgeFact event={event} />
      <VerifiedFact event={event} />
      <Text variant="reading">{event.description}</Text>
    </Column>
  </Card>
);

const styles = StyleSheet.create({
  page: { backgroundColor: color.page },
  words: { paddingHorizontal: space.l, paddingBottom: space.l },
});
