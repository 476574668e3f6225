import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useFormat } from '../../lib/format/useFormat';
import { refreshConsole, useCounts, useQueue } from '../../lib/staff/useConsole';
import { useConsoleNavigation, useIsDesk } from '../../lib/staff/useConsoleNavigation';
import { space } from '../../lib/theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { useGutter } from '../ui/frame';
import { Column } from '../ui/Layout';
import { List } from '../ui/List';
import { SearchInput } from '../ui/SearchInput';
import { Segments } from '../ui/Segments';
import { useRefresh } from '../ui/useRefresh';
import { QUEUES } from './queues';

const TYPING_PAUSE_MS = 200;

function ListSwitch({ queue, ...segments }) {
  const { t } = useTranslation(undefined, { keyPrefix: `staff.queues.${queue}` });
  const format = useFormat();
  const counts = useCounts().data;
  const options = Object.entries(QUEUES[queue].lists).map(([value, figure]) => ({
    value,
    label: t(`lists.${value}`) + (counts?.[figure] ? ` · ${format.cappedCount(counts[figure])}` : ''),
  }));
  return <Segments label={t('title')} options={options} {...segments} />;
}

/** One queue, with its lists, its search and its pages. */
export function QueuePane({ queue, selectedId }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff' });
  const { lists, Item, File } = QUEUES[queue];
  const isDesk = useIsDesk();
  const width = isDesk ? 'full' : 'column';
  const { show } = useConsoleNavigation();
  const [list, setList] = useState(lists && Object.keys(lists)[0]);
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const query = useQueue({ queue, list, search });

  // The choice is recorded, so that a refresh which reorders the queue never swaps the file being read.
  const firstId = isDesk && File && !selectedId && !query.isFetching && query.data?.[0]?.id;
  const select = useEffectEvent((id) => show(queue, id));
  useEffect(() => {
    if (firstId) select(firstId);
  }, [firstId]);

  function changeList(next) {
    setList(next);
    if (isDesk) show(queue);
  }

  const empty = search ? (
    <EmptyState
      title={t('noMatch.title')}
      message={t('noMatch.message', { search })}
      action={{ kind: 'outlined', label: t('noMatch.clear'), onPress: () => setTyped('') }}
    />
  ) : (
    <EmptyState title={t('emptyList')} message={t(`queues.${queue}.empty`)} />
  );
  return (
    <>
      <Column gap="s" style={[styles.controls, { paddingHorizontal: useGutter(width) }]}>
        {lists && <ListSwitch queue={queue} value={list} onChange={changeList} />}
        <SearchInput label={t(`queues.${queue}.search`)} value={typed} onChangeText={setTyped} />
      </Column>
      <List
        key={list}
        query={query}
        items={query.data}
        width={width}
        empty={empty}
        refreshControl={useRefresh(refreshConsole).refreshControl}
        renderItem={(item) => (
          <Item item={item} selected={item.id === selectedId} onPress={() => show(queue, item.id)} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ controls: { paddingTop: space.xs, paddingBottom: space.s } });
