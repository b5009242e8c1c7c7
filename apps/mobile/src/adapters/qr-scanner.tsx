import { Camera, CameraView } from 'expo-camera';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import type { QrCameraProps, QrScanner } from '../services/qr-scanner';

function QrCamera({ isTorchOn, onDetect, onFailure }: QrCameraProps): ReactNode {
  const [isGranted, setIsGranted] = useState(false);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setIsGranted(true) : reportFailure('denied')),
      () => reportFailure('unavailable'),
    );
  }, []);

  if (!isGranted) return null;
  // CameraView.launchScanner is not an option: it needs Google Play services, which many terminals lack.
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android `data` is ML Kit's display value, which can omit part of the code. iOS has no `raw`.
      onBarcodeScanned={({ raw, data }) => onDetect(raw ?? data)}
      onMountError={() => onFailure('unavailable')}
    />
  );
}

export const qrScanner: QrScanner = {
  Camera: QrCamera,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
};
