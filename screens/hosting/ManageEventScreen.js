import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { EventStrip } from '../../components/events/EventStrip';
import { PrivateTag, StatusTag } from '../../components/events/EventTags';
import { EventActions } from '../../components/hosting/EventActions';
import { EventFigures } from '../../components/hosting/EventFigures';
import { EventSharing } from '../../components/hosting/EventSharing';
import { FigureBones } from '../../components/hosting/FigureBones';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useRefetchOnFocus } from '../../lib/cache/useRefetchOnFocus';
import { statusOf } from '../../lib/events/eventState';
import { useOpenEvent } from '../../lib/events/useOpenEvent';
import { hasFigures, isEditable } from '../../lib/hosting/hostedEventState';
import { useHostedEvent } from '../../lib/hosting/useHostedEvents';

function Overview({ event }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting' });
  const openEvent = useOpenEvent();
  const status = statusOf(event);
  // The event's page reads `venue` in another shape than the form does.
  const { venue, ...card } = event;
  return (
    <>
      <Column gap="s">
        <EventStrip
          event={event}
          role="link"
          trailing={<Icon icon={ChevronRight} size={18} tone="secondary" />}
          onPress={() => openEvent(card)}
        >
          <Row wrap gap="xs">
            <StatusTag event={event} />
            <PrivateTag event={event} />
          </Row>
        </EventStrip>
        {['cancelled', 'suspended'].includes(status) && (
          <Notice icon={CircleAlert} tone="bad" message={t(`manage.${status}`)} />
        )}
        {hasFigures(event) && <EventFigures event={event} />}
      </Column>
      {status === 'published' && (
        <Section title={t(`sharing.${event.visibility}`)}>
          <EventSharing event={event} />
        </Section>
      )}
      <EventActions event={event} />
    </>
  );
}

export default function ManageEventScreen({ route, navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.manage' });
  const { eventId } = route.params;
  const query = useRefetchOnFocus(useHostedEvent(eventId));
  const edit = query.data && isEditable(query.data) && (
    <IconButton icon={Pencil} label={t('edit')} onPress={() => navigation.navigate('EventForm', { eventId })} />
  );
  return (
    <Screen title={t('title')} action={edit} onRefresh={query.refetch}>
      <QueryState query={query} placeholder={<FigureBones />}>
        {(event) => <Overview event={event} />}
      </QueryState>
    </Screen>
  );
}
