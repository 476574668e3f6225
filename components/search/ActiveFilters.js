import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast, toastError } from '../../lib/feedback/toast';
import { activeFilters, isBlank, loosened } from '../../lib/search/criteria';
import { forgetSearch, saveSearch, useIsSaved } from '../../lib/search/pastSearches';
import { useFilterWords } from '../../lib/search/useFilterWords';
import { changeSearch } from '../../lib/search/useSearch';
import { space } from '../../lib/theme/tokens';
import { Chip } from '../ui/Chip';
import { ChipStrip } from '../ui/ChipStrip';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Shortcuts } from './Shortcuts';

function SaveButton({ search }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'discovery.saved' });
  const saved = useIsSaved(search);
  const save = () => saveSearch(search).then(() => toast(t('done')), toastError);
  return (
    <IconButton
      kind="plain"
      icon={Bookmark}
      tone={saved ? 'lantern' : 'secondary'}
      filled={saved}
      label={t(saved ? 'forget' : 'save')}
      onPress={saved ? () => forgetSearch(search) : save}
    />
  );
}

/** The filters in force, each of which a tap removes. Until there is one, the most wanted are offered. */
export function ActiveFilters({ search }) {
  const describe = useFilterWords();
  const names = activeFilters(search);
  return (
    <Row top gap="xs">
      {names.length === 0 ? (
        <ChipStrip>
          <Shortcuts onPick={changeSearch} />
        </ChipStrip>
      ) : (
        <Row fill wrap style={styles.chips}>
          {names.map((name) => (
            <Chip key={name} removable label={describe(name, search)} onPress={() => changeSearch(loosened(name))} />
          ))}
        </Row>
      )}
      {!isBlank(search) && <SaveButton search={search} />}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { paddingVertical: space.xs } });
