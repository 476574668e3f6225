import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { DashboardRow } from '../../components/hosting/DashboardRow';
import { EventSharing } from '../../components/hosting/EventSharing';
import { LitPoster } from '../../components/hosting/LitPoster';
import { Column } from '../../components/ui/Layout';
import { LinkRow } from '../../components/ui/LinkRow';
import { QueryState } from '../../components/ui/QueryState';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useHostedEvent } from '../../lib/hosting/useHostedEvents';
import ManageEventScreen from './ManageEventScreen';

export default function PublishedScreen({ route, navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.published' });
  const { eventId } = route.params;
  const query = useHostedEvent(eventId);
  // A browser's history can lead back here long afterwards.
  if (query.data && query.data.status !== 'published')
    return <ManageEventScreen route={route} navigation={navigation} />;

  return (
    <Screen title={t('title')} leave="close">
      <QueryState query={query}>
        {(event) => (
          <>
            <LitPoster event={event} />
            <Column gap="xs">
              <Text variant="title" aria-level={2} centred>
                {t(`${event.visibility}.heading`)}
              </Text>
              <Text tone="secondary" centred>
                {t(`${event.visibility}.message`)}
              </Text>
            </Column>
            <EventSharing event={event} />
            <RowGroup>
              <LinkRow
                icon={Eye}
                tone="link"
                title={t('view')}
                onPress={() => navigation.navigate('Event', { eventId })}
              />
              <DashboardRow />
            </RowGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
