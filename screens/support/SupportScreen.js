import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { ThreadCard } from '../../components/support/ThreadCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { useMyThreads } from '../../lib/support/useThreads';

export default function SupportScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'support' });
  const threads = useMyThreads();
  const write = { label: t('new.title'), icon: SquarePen, onPress: () => navigation.navigate('NewSupportThread') };
  return (
    <Screen
      title={t('title')}
      scroll={false}
      onRefresh={threads.refetch}
      footer={threads.data?.length !== 0 && <Button {...write} />}
    >
      <List
        query={threads}
        items={threads.data}
        renderItem={(thread) => (
          <ThreadCard thread={thread} onPress={() => navigation.navigate('SupportThread', { threadId: thread.id })} />
        )}
        empty={<EmptyState title={t('empty.title')} message={t('empty.message')} action={write} />}
      />
    </Screen>
  );
}
