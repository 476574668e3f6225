import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTownSearch } from '../../lib/towns/useTownSearch';
import { LinkRow } from '../ui/LinkRow';
import { RowBones } from '../ui/Placeholder';
import { QueryState } from '../ui/QueryState';
import { RowGroup } from '../ui/RowGroup';
import { SearchInput } from '../ui/SearchInput';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const Hint = ({ children }) => (
  <Text tone="secondary" centred>
    {children}
  </Text>
);

function Matches({ typed, onPick }) {
  const { t } = useTranslation();
  const search = useTownSearch(typed);
  return (
    <QueryState query={search} placeholder={<RowBones rows={3} picture={40} />}>
      {(towns) =>
        towns.length === 0 ? (
          <Hint>{t('common.town.none', { typed: typed.trim() })}</Hint>
        ) : (
          <RowGroup>
            {towns.map((town) => (
              <LinkRow
                key={town.code}
                icon={MapPin}
                tone="link"
                title={town.name}
                detail={`${town.department} (${town.departmentCode})`}
                arrow={null}
                onPress={() => onPick(town)}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryState>
  );
}

/** Picks a commune by name or postcode. `children` are offered until something is typed. */
export function TownSheet({ title, visible, onPick, onClose, children }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');

  function pick(town) {
    onPick(town);
    onClose();
    setTyped('');
  }

  return (
    <Sheet
      tall
      title={title ?? t('common.town.choose')}
      visible={visible}
      onClose={onClose}
      top={<SearchInput autoFocus label={t('common.town.search')} value={typed} onChangeText={setTyped} />}
    >
      {typed.trim() ? <Matches typed={typed} onPick={pick} /> : (children ?? <Hint>{t('common.town.hint')}</Hint>)}
    </Sheet>
  );
}
