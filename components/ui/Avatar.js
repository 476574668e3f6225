import { Image } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { publicPictureUrl } from '../../lib/images/imagesRepository';
import { avatarFills, radius } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const fillFor = (name) =>
  avatarFills[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % avatarFills.length];

/** A person's photo, else their initial. `uri` shows a photo that is not uploaded yet. */
export function Avatar({ person, uri, size = 40 }) {
  const name = person.name?.trim() ?? '';
  const source = uri ?? (person.photoPath && publicPictureUrl('avatars', person.photoPath));
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: fillFor(name) }]}>
      {name ? (
        <Text
          variant="heading"
          role="none"
          tone="page"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {[...name][0].toUpperCase()}
        </Text>
      ) : (
        <Icon icon={UserRound} size={size / 2} tone="page" />
      )}
      {Boolean(source) && (
        <Image source={source} recyclingKey={source} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
