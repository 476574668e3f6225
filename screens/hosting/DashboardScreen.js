import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EventStrip } from '../../components/events/EventStrip';
import { DashboardSummary, SECTIONS } from '../../components/hosting/DashboardSummary';
import { FigureBones } from '../../components/hosting/FigureBones';
import { HostedEventCard } from '../../components/hosting/HostedEventCard';
import { HostsOnly } from '../../components/hosting/HostsOnly';
import { LinkControls } from '../../components/invitations/LinkControls';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { hasUsableData, QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { useRefresh } from '../../components/ui/useRefresh';
import { useRefetchOnFocus } from '../../lib/cache/useRefetchOnFocus';
import { refreshHosting, useHostedEvents, useHostingSummary } from '../../lib/hosting/useHostedEvents';

function Dashboard({ route, navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting' });
  const summary = useRefetchOnFocus(useHostingSummary());
  const section = SECTIONS.find((name) => name === route.params?.section) ?? 'upcoming';
  const events = useRefetchOnFocus(useHostedEvents(section));
  const { refreshControl } = useRefresh(refreshHosting);
  // The event outlives `visible`, so that the sheet keeps its content as it slides away.
  const [sharing, setSharing] = useState({ visible: false });
  const share = useCallback((event) => setSharing({ event, visible: true }), []);
  const create = () => navigation.navigate('EventForm');

  return (
    <Screen
      title={t('dashboard.title')}
      scroll={!hasUsableData(summary)}
      action={<Button small icon={Plus} label={t('dashboard.create')} onPress={create} />}
    >
      <QueryState query={summary} placeholder={<FigureBones />}>
        {(figures) => (
          <List
            query={events}
            items={events.data}
            renderItem={(event) => <HostedEventCard event={event} onShare={share} />}
            refreshControl={refreshControl}
            header={
              <DashboardSummary
                summary={figures}
                section={section}
                onSection={(name) => navigation.setParams({ section: name })}
              />
            }
            empty={
              <EmptyState
                title={t(`dashboard.${section}.empty`)}
                message={t(`dashboard.${section}.emptyDetail`)}
                action={{ kind: 'outlined', label: t('ready.create'), onPress: create }}
              />
            }
          />
        )}
      </QueryState>
      <Sheet
        title={t('sharing.private')}
        visible={sharing.visible}
        onClose={() => setSharing({ ...sharing, visible: false })}
      >
        <EventStrip event={sharing.event} />
        <LinkControls event={sharing.event} />
      </Sheet>
    </Screen>
  );
}

export default function DashboardScreen(props) {
  return (
    <HostsOnly>
      <Dashboard {...props} />
    </HostsOnly>
  );
}
