import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../lib/account/useAccount';
import { placeName } from '../../lib/location/places';
import { searchOpening } from '../../lib/search/useSearch';
import { radius, size, space } from '../../lib/theme/tokens';
import { clockOf, deviceWall } from '../../supabase/functions/_shared/rules/wallTime';
import { BellButton } from '../inbox/BellButton';
import { FilterButton } from '../search/FilterButton';
import { Shortcuts } from '../search/Shortcuts';
import { ChipStrip } from '../ui/ChipStrip';
import { fieldBox } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Mark } from '../ui/Mark';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function Greeting() {
  const { t } = useTranslation(undefined, { keyPrefix: 'discovery.home' });
  const firstName = useProfile()?.name.split(' ')[0];
  const clock = clockOf(deviceWall());
  const hello = [t(clock >= '05:00' && clock < '18:00' ? 'hello' : 'goodEvening'), firstName].filter(Boolean).join(' ');
  return <Text variant="title">{t('greeting', { hello })}</Text>;
}

export function HomeHeader({ place, onChangePlace, onShortcut }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const where = place ? placeName(place, t) : t('discovery.allFrance');

  function openSearch(opening) {
    searchOpening.ask(opening);
    navigation.navigate('Search');
  }

  return (
    <Column gap="s" style={styles.header}>
      <Row spread>
        <Row gap="xs" fill>
          <Mark />
          {place !== undefined && (
            <Touchable label={t('discovery.home.changePlace', { where })} style={styles.place} onPress={onChangePlace}>
              <Icon icon={MapPin} size={16} tone="secondary" />
              <Text variant="readingStrong" numberOfLines={1} shrink>
                {where}
              </Text>
              <Icon icon={ChevronDown} size={16} tone="secondary" />
            </Touchable>
          )}
        </Row>
        <BellButton />
      </Row>
      <Greeting />
      <Row>
        <Touchable
          label={t('common.tabs.Search')}
          style={[fieldBox.box, styles.field]}
          onPress={() => openSearch('typing')}
        >
          <Icon icon={Search} tone="secondary" />
          <Text tone="secondary" numberOfLines={1} fill>
            {t('discovery.search.placeholder')}
          </Text>
        </Touchable>
        <FilterButton onPress={() => openSearch('filters')} />
      </Row>
      <Row style={styles.shortcuts}>
        <ChipStrip>
          <Shortcuts onPick={onShortcut} />
        </ChipStrip>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.xs },
  place: {
    flexShrink: 1,
    minHeight: size.touch,
    paddingHorizontal: space.s,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  field: { flex: 1 },
  shortcuts: { marginBottom: -space.s, marginRight: -space.page },
});
