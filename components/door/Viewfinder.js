import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { color, radius, space } from '../../lib/theme/tokens';
import { EventStrip } from '../events/EventStrip';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

const CORNERS =
  'M2 22V11a9 9 0 0 1 9-9h11M78 2h11a9 9 0 0 1 9 9v11M98 78v11a9 9 0 0 1-9 9H78M22 98H11a9 9 0 0 1-9-9V78';

/** What is drawn over the camera between two verdicts. `activity` is `starting`, `checking` or null. */
export function Viewfinder({ event, activity, onType }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'door.scanner' });
  const { width, height } = useWindowDimensions();
  const side = Math.min(width * 0.7, height * 0.36);
  return (
    <>
      <Column centred gap="l" style={styles.aim}>
        <Svg aria-hidden width={side} height={side} viewBox="0 0 100 100" fill="none" strokeLinecap="round">
          <Path d={CORNERS} stroke={color.smoke} strokeWidth={3} />
          <Path d={CORNERS} stroke={color.lantern} strokeWidth={2} />
        </Svg>
        <Row role="status" style={styles.hint}>
          {activity && <Spinner size={16} tone="text" aria-hidden />}
          <Text variant="labelStrong" centred shrink>
            {t(activity ?? 'aim')}
          </Text>
        </Row>
      </Column>
      {event && <EventStrip event={event} />}
      <Button tone="text" icon={Keyboard} label={t('type')} onPress={onType} />
    </>
  );
}

const styles = StyleSheet.create({
  aim: { flexGrow: 1, justifyContent: 'center' },
  hint: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.round,
    backgroundColor: color.smoke,
  },
});
