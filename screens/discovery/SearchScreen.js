import { useFocusEffect } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActiveFilters } from '../../components/search/ActiveFilters';
import { FilterButton } from '../../components/search/FilterButton';
import { FilterSheet } from '../../components/search/filters/FilterSheet';
import { ResultCount } from '../../components/search/ResultCount';
import { ResultList } from '../../components/search/ResultList';
import { SearchField } from '../../components/search/SearchField';
import { SearchMap } from '../../components/search/SearchMap';
import { SortButton } from '../../components/search/SortButton';
import { useGutter } from '../../components/ui/frame';
import { Column, Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { activeFilters } from '../../lib/search/criteria';
import { useResults } from '../../lib/search/useResults';
import { searchOpening, useRequest, useSearch, useSearchAddress, useSearchPosition } from '../../lib/search/useSearch';
import { space } from '../../lib/theme/tokens';

export default function SearchScreen() {
  const { t } = useTranslation();
  useSearchAddress();
  const search = useSearch();
  useSearchPosition(search);
  const request = useRequest(search);
  const results = useResults(request, { placeholderData: keepPreviousData });
  const [view, setView] = useState('list');
  const [filtering, setFiltering] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (searchOpening.take('filters')) setFiltering(true);
    }, []),
  );

  const total = results.data?.total;
  const views = [
    { value: 'list', icon: ListIcon, label: t('discovery.search.list') },
    { value: 'map', icon: MapIcon, label: t('map.label') },
  ];
  return (
    <Screen header={false} scroll={false} title={t('common.tabs.Search')}>
      <Column gap="xs" style={[styles.controls, { paddingHorizontal: useGutter('grid') }]}>
        <Row>
          <SearchField text={search.text} />
          <FilterButton count={activeFilters(search).length} onPress={() => setFiltering(true)} />
        </Row>
        <ActiveFilters search={search} />
        <Row gap={null}>
          <Row fill wrap gap={null}>
            <ResultCount total={total} />
            {view === 'list' && total > 1 && <SortButton search={search} />}
          </Row>
          <Segments label={t('discovery.search.view')} options={views} value={view} compact onChange={setView} />
        </Row>
      </Column>
      {view === 'list' ? <ResultList search={search} results={results} /> : <SearchMap request={request} />}
      <FilterSheet search={search} visible={filtering} onClose={() => setFiltering(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingTop: space.m, paddingBottom: space.xs } });
