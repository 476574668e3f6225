import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { POSTERS } from '../../../assets/posters';
import { useThemes } from '../../../lib/events/useThemes';
import { useFormField } from '../../../lib/hosting/useFormField';
import { radius, space } from '../../../lib/theme/tokens';
import { EventCover } from '../../events/EventCover';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldMessage } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { ErrorNotice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { FillBar } from '../FillBar';
import { PosterChoice } from './PosterChoice';

function Posters({ theme, poster }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.cover' });
  const names = Object.keys(POSTERS).filter((name) => name.startsWith(`${theme.slug}-`));
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('poster')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.posters}
    >
      {names.map((name, index) => (
        <PosterChoice
          key={name}
          poster={name}
          label={t('posterNumber', { number: index + 1 })}
          chosen={name === poster.value}
          style={styles.poster}
          onPress={() => poster.set(name)}
        />
      ))}
    </ScrollView>
  );
}

export function CoverSection({ cover }) {
  const { t } = useTranslation();
  const coverPath = useFormField('coverPath');
  const poster = useFormField('poster');
  const themeId = useFormField('themeId').value;
  const theme = useThemes().data?.find(({ id }) => id === themeId);
  const states = {
    sending: cover.isUploading,
    unsent: cover.canRetry,
    photo: coverPath.value,
    poster: theme,
    none: true,
  };
  const state = Object.keys(states).find((name) => states[name]);
  const hasPhoto = !['poster', 'none'].includes(state);

  return (
    <Card padding="s" gap="s">
      <Row gap="m">
        <View style={styles.frame}>
          {cover.previewUri ? (
            <Image source={cover.previewUri} accessibilityLabel="" style={[styles.picture, styles.unsent]} />
          ) : (
            <EventCover event={{ coverPath: coverPath.value, poster: poster.value }} style={styles.picture} />
          )}
        </View>
        <Column fill style={styles.words}>
          <Text variant="strong">{t('hosting.cover.title')}</Text>
          <Text variant="label" tone="secondary" aria-live="polite">
            {t(`hosting.cover.${state}`)}
          </Text>
          <Button
            kind="plain"
            small
            icon={ImagePlus}
            label={t(hasPhoto ? 'hosting.cover.change' : 'hosting.cover.choose')}
            style={styles.link}
            onPress={cover.selectPhoto}
          />
        </Column>
      </Row>
      {hasPhoto && (
        <IconButton
          icon={X}
          kind="plain"
          tone="secondary"
          label={t('hosting.cover.remove')}
          style={styles.remove}
          onPress={cover.removePhoto}
        />
      )}
      {cover.isUploading && <FillBar label={t('hosting.cover.sending')} share={cover.progressFraction} tone="link" />}
      {state === 'poster' && <Posters theme={theme} poster={poster} />}
      <ErrorNotice error={cover.error}>
        {cover.canRetry && (
          <Button
            kind="plain"
            small
            icon={RotateCcw}
            label={t('common.retry')}
            style={styles.link}
            onPress={cover.retryUpload}
          />
        )}
      </ErrorNotice>
      <FieldMessage error={coverPath.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { width: '34%', maxWidth: 160 },
  picture: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.control },
  unsent: { opacity: 0.5 },
  words: { paddingTop: space.xs },
  link: { alignSelf: 'flex-start', marginLeft: -space.s, marginVertical: -space.xs },
  remove: { position: 'absolute', top: 0, right: 0 },
  posters: { flexGrow: 1 },
  poster: { width: 56, flexGrow: 1 },
});
