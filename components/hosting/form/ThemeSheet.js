import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useThemes } from '../../../lib/events/useThemes';
import { useFormat } from '../../../lib/format/useFormat';
import { space } from '../../../lib/theme/tokens';
import { Row } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { PosterChoice } from './PosterChoice';

export function ThemeSheet({ themeId, onPick, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useThemes();
  return (
    <Sheet title={t('hosting.essentials.theme')} {...sheet}>
      <QueryState query={query}>
        {(themes) => (
          <Row top wrap gap={null} role="radiogroup" aria-label={t('hosting.essentials.theme')} style={styles.grid}>
            {themes.map((theme) => (
              <PosterChoice
                key={theme.id}
                poster={`${theme.slug}-1`}
                chosen={theme.id === themeId}
                style={styles.tile}
                onPress={() => onPick(theme)}
              >
                <Text variant="labelStrong" centred>
                  {format.themeName(theme)}
                </Text>
              </PosterChoice>
            ))}
          </Row>
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -space.xs },
  tile: { width: '33.3%', paddingBottom: space.s },
});
