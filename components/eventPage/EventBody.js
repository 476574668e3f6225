import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { isOn } from '../../lib/events/eventState';
import { isWholePage } from '../../lib/events/useEvent';
import { whyNotBookable } from '../../lib/tickets/booking';
import { useStartBooking } from '../../lib/tickets/useStartBooking';
import { Banner } from '../events/Banner';
import { StatusTag } from '../events/EventTags';
import { LinkControls } from '../invitations/LinkControls';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Bone } from '../ui/Placeholder';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AgeFact, VerifiedFact } from './Facts';
import { HelpLinks } from './HelpLinks';
import { MoreLikeThis } from './MoreLikeThis';
import { OrganiserRow } from './OrganiserRow';
import { Practicalities } from './Practicalities';
import { VenueMap } from './VenueMap';

function Host({ event: { organiser, visibility } }) {
  const navigation = useNavigation();
  if (!organiser) return <Bone width="60%" height={40} round="control" />;
  // Someone who only hosts friends has no public page.
  if (visibility === 'private' || !organiser.name) return <OrganiserRow organiser={organiser} />;
  return (
    <Touchable
      role="link"
      hitSlop={4}
      onPress={() => navigation.dispatch(StackActions.push('Organiser', { organiserId: organiser.id }))}
    >
      <OrganiserRow organiser={organiser}>
        <Icon icon={ChevronRight} size={18} tone="secondary" />
      </OrganiserRow>
    </Touchable>
  );
}

function Labels({ event }) {
  const { t } = useTranslation();
  const labels = [
    event.visibility === 'private' && <Tag key="private" tone="link" icon={Lock} label={t('event.privateEvent')} />,
    !isOn(event) && <StatusTag key="status" event={event} />,
    isOn(event) && event.featured && <Tag key="pick" tone="lantern" icon={Sparkles} label={t('event.teamPick')} />,
  ].filter(Boolean);
  return labels.length > 0 && <Row wrap>{labels}</Row>;
}

function BookMore({ event }) {
  const { t } = useTranslation();
  const { start, starting } = useStartBooking(event.id);
  return <Button kind="outlined" label={t('event.bookMore')} busy={starting} onPress={start} />;
}

/** `awaited` stands in for what a card does not carry. */
export function EventBody({ event, isOwn, awaited }) {
  return (
    <>
      <Column>
        <Banner bleed event={event} />
        <Column gap="m">
          <Labels event={event} />
          <Text variant="display">{event.title}</Text>
          <Host event={event} />
          <Divider bold />
          <Column gap="s">
            <Practicalities event={event} />
            <AgeFact event={event} />
            <VerifiedFact event={event} />
          </Column>
        </Column>
      </Column>
      {isWholePage(event) ? (
        <>
          {isOwn && event.visibility === 'private' && isOn(event) && <LinkControls event={event} />}
          {Boolean(event.description) && (
            <Text variant="reading" selectable>
              {event.description}
            </Text>
          )}
          {event.holdsTicket && !whyNotBookable(event) && <BookMore event={event} />}
          <VenueMap event={event} />
          {event.visibility === 'public' && <MoreLikeThis event={event} />}
          {!isOwn && <HelpLinks event={event} />}
        </>
      ) : (
        awaited
      )}
    </>
  );
}
