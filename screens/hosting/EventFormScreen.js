import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EventEditor } from '../../components/hosting/form/EventEditor';
import { HostsOnly } from '../../components/hosting/HostsOnly';
import { EmptyState } from '../../components/ui/EmptyState';
import { Placeholder } from '../../components/ui/Placeholder';
import { hasUsableData, QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { statusOf } from '../../lib/events/eventState';
import { isEditable } from '../../lib/hosting/hostedEventState';
import { dropForm, useUnsavedForms } from '../../lib/hosting/unsavedForms';
import { useHostedEvent } from '../../lib/hosting/useHostedEvents';
import { useOpening } from '../../lib/hosting/useOpening';
import { explain } from '../../lib/i18n/explain';

function OpenForm({ params, source, unsavedForms }) {
  const [opening, startOver] = useOpening(params, source, unsavedForms);
  const event = params.eventId ? source : undefined;
  return <EventEditor key={opening.restored} opening={opening} event={event} onStartOver={startOver} />;
}

function Form(props) {
  const unsavedForms = useUnsavedForms();
  return unsavedForms && <OpenForm unsavedForms={unsavedForms} {...props} />;
}

/** Refetches the event, since saving a stale copy would overwrite later changes, then keeps it in state. */
function FormFromEvent({ params, navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting' });
  const [source, setSource] = useState(null);
  const query = useHostedEvent(params.eventId ?? params.copyOf, { refetchOnMount: 'always', enabled: !source });
  const canOpenForm = hasUsableData(query) && (params.copyOf || isEditable(query.data));
  const isEventClosed = query.error?.code === 'event_not_found' || ['ended', 'cancelled'].includes(query.data?.status);

  // Changes that can never be saved would otherwise stay on the dashboard permanently.
  useEffect(() => {
    if (isEventClosed && params.eventId) dropForm(params.eventId);
  }, [isEventClosed, params.eventId]);

  if (source) return <Form params={params} source={source} />;
  if (canOpenForm && query.isFetchedAfterMount) setSource(query.data);
  return (
    <Screen title={t('form.titles.published')} leave="close">
      <QueryState query={query}>
        {(event) =>
          canOpenForm ? (
            <Placeholder />
          ) : (
            <EmptyState
              title={t('form.locked')}
              message={explain(`event_${statusOf(event)}`)}
              action={{ label: t('dashboard.title'), onPress: () => navigation.popTo('Dashboard') }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

export default function EventFormScreen({ route, navigation }) {
  const { eventId, copyOf } = route.params ?? {};
  const sourceId = eventId ?? copyOf;
  const Content = sourceId ? FormFromEvent : Form;
  return (
    <HostsOnly>
      <Content key={sourceId} params={{ eventId, copyOf }} navigation={navigation} />
    </HostsOnly>
  );
}
