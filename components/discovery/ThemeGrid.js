import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themeCover } from '../../lib/events/covers';
import { useFormat } from '../../lib/format/useFormat';
import { radius, space } from '../../lib/theme/tokens';
import { EventCover } from '../events/EventCover';
import { Card } from '../ui/Card';
import { Fade } from '../ui/Fade';
import { useContentWidth } from '../ui/frame';
import { Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

const SIX_COLUMNS_FROM = 720;

function ThemeTile({ theme }) {
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Card
      role="link"
      label={`${format.themeName(theme)}, ${format.eventCount(theme.count)}`}
      padding={null}
      gap={null}
      style={styles.tile}
      onPress={() => navigation.navigate('Theme', { slug: theme.slug })}
    >
      <EventCover event={themeCover(theme.slug)} style={StyleSheet.absoluteFill} />
      {theme.count > 0 && <Tag smoked label={format.cappedCount(theme.count)} style={styles.count} />}
      <View style={styles.name}>
        <Fade quick />
        <Text variant="labelStrong" maxFontSizeMultiplier={1.3}>
          {format.themeName(theme)}
        </Text>
      </View>
    </Card>
  );
}

export function ThemeGrid({ themes }) {
  const { t } = useTranslation();
  const cell = useContentWidth('grid') >= SIX_COLUMNS_FROM ? styles.sixth : styles.third;
  return (
    <Section title={t('discovery.home.themes')}>
      <Row wrap gap={null} style={styles.grid}>
        {themes.map((theme) => (
          <View key={theme.id} style={cell}>
            <ThemeTile theme={theme} />
          </View>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space.xs, alignItems: 'stretch' },
  third: { width: '33.33%', minHeight: 108, padding: space.xs },
  sixth: { width: '16.66%', minHeight: 136, padding: space.xs },
  tile: { flexGrow: 1 },
  count: { alignSelf: 'flex-end', margin: 6, marginBottom: 0, paddingVertical: 1, borderRadius: radius.round },
  name: { marginTop: 'auto', padding: space.s, paddingTop: space.xl, paddingRight: 2 },
});
