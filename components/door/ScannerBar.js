import Flashlight from 'lucide-react-native/icons/flashlight';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { color, radius, size, space } from '../../lib/theme/tokens';
import { BackButton } from '../ui/BackButton';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Close, the arrival counter, which leads to the guest list, and the torch when `onTorch` is given. */
export function ScannerBar({ arrivals, torch, onTorch, onAttendees, style }) {
  const { t } = useTranslation();
  const counter = arrivals && t('door.arrivals', arrivals);
  return (
    <Row spread style={[styles.bar, style]}>
      <BackButton closes />
      <Touchable
        label={[counter, t('door.attendees.title')].filter(Boolean).join(', ')}
        style={styles.counter}
        onPress={onAttendees}
      >
        <Icon icon={UsersRound} size={18} />
        <Text variant="figure" maxFontSizeMultiplier={1.3} shrink>
          {counter ?? t('door.attendees.title')}
        </Text>
      </Touchable>
      <View style={styles.corner}>
        {onTorch && (
          <IconButton
            icon={Flashlight}
            label={t('door.scanner.torch')}
            role="switch"
            aria-checked={torch}
            tone={torch ? 'lantern' : 'text'}
            filled={torch}
            onPress={() => onTorch(!torch)}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.m },
  counter: {
    flexShrink: 1,
    minHeight: size.touch,
    paddingHorizontal: space.l,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: color.hairline,
    backgroundColor: color.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  corner: { width: size.touch },
});
