import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../lib/backend/connection';
import { hasTorch } from '../../lib/door/hardware';
import { useCamera } from '../../lib/door/useCamera';
import { useScanner } from '../../lib/door/useScanner';
import { color, space } from '../../lib/theme/tokens';
import { useBottomEdge, useGutter } from '../ui/frame';
import { Sheet } from '../ui/Sheet';
import { CameraOff } from './CameraOff';
import { CodeForm } from './CodeForm';
import { QrCamera } from './QrCamera';
import { ScannerBar } from './ScannerBar';
import { Verdict } from './Verdict';
import { VERDICT_LOOKS } from './verdictLooks';
import { Viewfinder } from './Viewfinder';

/** The camera keeps running under a verdict, which is how the next ticket scans without a tap. */
export function Scanner({ eventId, door, onAttendees }) {
  const { t } = useTranslation();
  const camera = useCamera();
  const scanner = useScanner(eventId);
  const [torch, setTorch] = useState(false);
  const [typing, setTyping] = useState(false);
  const { verdict } = scanner;
  const filming = camera.state === 'ready';

  const { top } = useSafeAreaInsets();
  const sides = { paddingHorizontal: useGutter() };
  // Offline, it is the screen's notice that lies under the status bar.
  const underStatusBar = useOnline();
  const frame = {
    paddingTop: underStatusBar ? top : 0,
    backgroundColor: verdict && color[VERDICT_LOOKS[verdict.result].tone],
  };

  function startTyping() {
    scanner.dismiss();
    setTyping(filming);
  }

  function content() {
    if (verdict) {
      const onScan = filming ? scanner.dismiss : null;
      return (
        <Verdict verdict={verdict} event={door?.event} onRetry={scanner.retry} onScan={onScan} onType={startTyping} />
      );
    }
    if (camera.mend) {
      return (
        <CameraOff camera={camera} event={door?.event}>
          <CodeForm scanner={scanner} />
        </CameraOff>
      );
    }
    const activity = scanner.checking ? 'checking' : filming ? null : 'starting';
    return <Viewfinder event={door?.event} activity={activity} onType={() => setTyping(true)} />;
  }

  return (
    <>
      {verdict && underStatusBar && <StatusBar style="dark" />}
      {filming && <QrCamera torch={torch} onCode={typing ? null : scanner.sees} onFail={camera.fail} />}
      <View style={[styles.overlay, frame]}>
        <ScannerBar
          arrivals={door?.arrivals}
          torch={torch}
          style={sides}
          onTorch={filming && hasTorch ? setTorch : null}
          onAttendees={onAttendees}
        />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, sides, { paddingBottom: useBottomEdge() }]}
        >
          {content()}
        </ScrollView>
      </View>
      <Sheet visible={typing} title={t('door.scanner.type')} onClose={() => setTyping(false)}>
        <CodeForm scanner={scanner} autoFocus onSent={() => setTyping(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ overlay: { flex: 1 }, content: { flexGrow: 1, gap: space.m } });
