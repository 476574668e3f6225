import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../lib/account/useAccount';
import { toTab } from '../../navigation/toTab';
import { useBannerScroll } from '../events/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Bone, Placeholder, RowBones } from '../ui/Placeholder';
import { hasUsableData, QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { BookingBar } from './BookingBar';
import { EventBody } from './EventBody';
import { EventButtons } from './EventButtons';

const PAGE_BONES = (
  <>
    <Bone height={220} round="card" />
    <Bone width="80%" height={30} />
    <RowBones rows={3} picture={40} />
  </>
);

function RestOfPage({ query: { error, refetch } }) {
  const { t } = useTranslation();
  if (error?.code === 'offline') return <Notice message={t('event.restOffline')} />;
  return error ? (
    <ErrorNotice error={error}>
      <Button kind="outlined" small label={t('common.retry')} onPress={() => refetch()} />
    </ErrorNotice>
  ) : (
    <Placeholder>
      <Bone />
      <Bone />
      <Bone width="60%" />
    </Placeholder>
  );
}

/** The page of the event that `query` reads. `gone` is the `{ title, message }` for when the server knows of none. */
export function EventPage({ query, title, gone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useUser()?.id;
  const { pastBanner, onScroll } = useBannerScroll();

  if (!hasUsableData(query) || query.data.status === 'draft') {
    const discover = { label: t('common.discover'), onPress: () => navigation.dispatch(toTab('Home')) };
    return (
      <Screen title={title}>
        {query.data || query.error?.code?.endsWith('_not_found') ? (
          <EmptyState {...gone} action={discover} />
        ) : (
          <QueryState query={query} placeholder={PAGE_BONES} />
        )}
      </Screen>
    );
  }

  const page = { event: query.data, isOwn: query.data.organiserId === userId };
  return (
    <Screen
      bleed
      header={false}
      title={page.event.title}
      overlay={<EventButtons {...page} solid={pastBanner} />}
      onScroll={onScroll}
      footer={<BookingBar {...page} />}
      onRefresh={query.refetch}
    >
      <EventBody {...page} awaited={<RestOfPage query={query} />} />
    </Screen>
  );
}
