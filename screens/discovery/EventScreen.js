import { useTranslation } from 'react-i18next';
import { EventPage } from '../../components/eventPage/EventPage';
import { useEvent } from '../../lib/events/useEvent';
import { useInvitation } from '../../lib/invitations/useInvitation';

function ById({ eventId }) {
  const { t } = useTranslation();
  const gone = { title: t('event.gone.title'), message: t('event.gone.message') };
  return <EventPage query={useEvent(eventId)} title={t('event.title')} gone={gone} />;
}

function ByInvitation({ token }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'event.invitation' });
  const gone = { title: t('deadTitle'), message: t('deadMessage') };
  return <EventPage query={useInvitation(token)} title={t('title')} gone={gone} />;
}

/** Event detail, and the Invitation: the same page, reached by a private link. */
export default function EventScreen({ route: { params } }) {
  return params.token ? <ByInvitation token={params.token} /> : <ById eventId={params.eventId} />;
}
