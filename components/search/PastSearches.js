import Bookmark from 'lucide-react-native/icons/bookmark';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from '../../lib/feedback/toast';
import { useFormat } from '../../lib/format/useFormat';
import { activeFilters } from '../../lib/search/criteria';
import {
  forgetRecentSearches,
  forgetSearch,
  markSeen,
  saveSearch,
  useRecentSearches,
  useSavedSearches,
} from '../../lib/search/pastSearches';
import { searchId } from '../../lib/search/searchParams';
import { useFilterWords } from '../../lib/search/useFilterWords';
import { useCountSince } from '../../lib/search/useResults';
import { changeSearch, startSearch, useRequest } from '../../lib/search/useSearch';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

function SavedSearch({ search, seenAt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const describe = useFilterWords();
  const count = useCountSince(useRequest(search), seenAt);
  const [title, ...details] = [
    search.text.trim(),
    ...activeFilters(search).map((name) => describe(name, search)),
  ].filter(Boolean);

  function open() {
    startSearch(search);
    markSeen(search);
  }

  function forget() {
    forgetSearch(search);
    toast(t('discovery.saved.forgotten'), { label: t('common.undo'), onPress: () => saveSearch(search) });
  }

  return (
    <Row gap={null}>
      <LinkRow
        icon={Bookmark}
        title={title}
        detail={details.join(' · ')}
        arrow={null}
        style={styles.fill}
        onPress={open}
      >
        {count > 0 && (
          <Tag tone="good" label={t('discovery.saved.news', { count, shown: format.cappedCount(count) })} />
        )}
      </LinkRow>
      <IconButton kind="plain" tone="secondary" icon={X} label={t('common.remove', { name: title })} onPress={forget} />
    </Row>
  );
}

/** What Search offers before anything is typed. */
export function PastSearches() {
  const { t } = useTranslation();
  const saved = useSavedSearches();
  const recent = useRecentSearches();
  return (
    <Column gap="l">
      {saved.length > 0 && (
        <RowGroup title={t('discovery.saved.title')}>
          {saved.map((one) => (
            <SavedSearch key={searchId(one.search)} {...one} />
          ))}
        </RowGroup>
      )}
      {recent.length > 0 && (
        <Column gap="s">
          <Text variant="caps" tone="secondary" role="heading" aria-level={2}>
            {t('discovery.search.recent')}
          </Text>
          <Row wrap>
            {recent.map((text) => (
              <Chip key={text} icon={Clock} label={text} onPress={() => changeSearch({ text })} />
            ))}
            <Button kind="plain" small label={t('common.clear')} onPress={forgetRecentSearches} />
          </Row>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
