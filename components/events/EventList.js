import { CardList } from '../ui/CardList';
import { EventRow } from './EventRow';

const drawEvent = (event) => <EventRow event={event} />;

/** The results of `useResults`. */
export const EventList = ({ query, ...list }) => (
  <CardList query={query} items={query.data?.events} renderItem={drawEvent} {...list} />
);
