import Keyboard from 'lucide-react-native/icons/keyboard';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { vibrate } from '../../lib/door/hardware';
import { describeVerdict } from '../../lib/door/wording';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { VerdictCard } from './VerdictCard';
import { VerdictHalo } from './VerdictHalo';
import { VERDICT_LOOKS } from './verdictLooks';

const SHORT_SCREEN = 700;

/** Drawn on the verdict's own colour. `onScan` is absent when there is no camera to go back to. */
export function Verdict({ verdict, event, onRetry, onScan, onType }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { haptic, ...look } = VERDICT_LOOKS[verdict.result];
  const { title, detail } = describeVerdict(verdict);

  useEffect(() => {
    vibrate(haptic);
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
  }, [haptic, title, detail]);

  const [mainAction, otherAction] = [
    verdict.canRetry && { icon: RotateCcw, label: t('common.retry'), onPress: onRetry },
    onScan && { icon: ScanLine, label: t('door.scanner.next'), onPress: onScan },
    { icon: Keyboard, label: t('door.scanner.type'), onPress: onType },
  ].filter(Boolean);

  return (
    <>
      <Column gap="m" style={styles.sign}>
        <VerdictHalo {...look} />
        <Column role="alert">
          <Text
            variant={height < SHORT_SCREEN ? 'display' : 'verdict'}
            role="heading"
            aria-level={1}
            tone="page"
            maxFontSizeMultiplier={1.2}
            centred
          >
            {title}
          </Text>
          <Text variant="readingStrong" tone="page" centred>
            {detail}
          </Text>
        </Column>
      </Column>
      <VerdictCard ticket={verdict.ticket} event={verdict.ticket ? event : verdict.otherEvent} />
      <Column>
        <Button tone="text" {...mainAction} />
        {otherAction && <Button kind="plain" tone="page" {...otherAction} />}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ sign: { flexGrow: 1, justifyContent: 'center' } });
