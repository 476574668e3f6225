import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

const QR_ONLY = { barcodeTypes: ['qr'] };

export function QrCamera({ torch, onCode, onFail }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // In a browser, CameraView calls the first handler that it was given for ever.
  const latest = useRef(onCode);
  useEffect(() => {
    latest.current = onCode;
  });

  return (
    <CameraView
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={QR_ONLY}
      style={StyleSheet.absoluteFill}
      onBarcodeScanned={({ data }) => data && latest.current?.(data)}
      onMountError={onFail}
    />
  );
}
