import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { NoticeCard } from '../../components/inbox/NoticeCard';
import { PushPrompt } from '../../components/settings/PushPrompt';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { List } from '../../components/ui/List';
import { RowBones } from '../../components/ui/Placeholder';
import { Screen } from '../../components/ui/Screen';
import { useInbox } from '../../lib/inbox/useInbox';
import { usePushPermission } from '../../lib/notifications/usePushPermission';
import { toTab } from '../../navigation/toTab';

export default function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, notices } = useInbox();
  // Someone who has refused is reminded only in Settings.
  const undecided = usePushPermission() === 'askable';
  const toSettings = (
    <IconButton icon={Settings} label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
  );
  return (
    <Screen title={t('inbox.title')} action={toSettings} scroll={false} onRefresh={query.refetch}>
      <List
        query={query}
        items={notices}
        header={undecided && <PushPrompt />}
        renderItem={(notice) => <NoticeCard notice={notice} />}
        placeholder={<RowBones rows={6} picture={40} />}
        empty={
          <EmptyState
            title={t('inbox.empty.title')}
            message={t('inbox.empty.message')}
            action={{ label: t('common.discover'), onPress: () => navigation.dispatch(toTab('Home')) }}
          />
        }
      />
    </Screen>
  );
}
