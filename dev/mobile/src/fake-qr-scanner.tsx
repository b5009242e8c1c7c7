import type { QrCameraProps, QrScanner } from '@bus/mobile/src/services/qr-scanner';
import { Row } from '@bus/mobile/src/ui/layout';
import { Text, TEXT_STYLES } from '@bus/mobile/src/ui/text';
import { SPACING, useColors } from '@bus/mobile/src/ui/theme';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

export interface FakeQrScanner extends QrScanner {
  setPermission(isGranted: boolean): void;
}

/** Shows a text field in place of the camera preview. Opening Settings grants the permission. */
export function createFakeQrScanner(): FakeQrScanner {
  let hasPermission = true;

  function setPermission(isGranted: boolean): void {
    hasPermission = isGranted;
  }

  function FakeCamera({ isTorchOn, onDetect, onFailure }: QrCameraProps): ReactNode {
    const colors = useColors();
    const [code, setCode] = useState('');
    const reportFailure = useEffectEvent(onFailure);

    useEffect(() => {
      if (!hasPermission) reportFailure('denied');
    }, []);

    function submitCode(): void {
      onDetect(code);
      setCode('');
    }

    function denyPermission(): void {
      setPermission(false);
      onFailure('denied');
    }

    return (
      <View style={[styles.camera, isTorchOn && { backgroundColor: colors.brandMuted }]}>
        <Row gap="xl" style={styles.controls}>
          <Text role="button" variant="caption" color="onBrandSecondary" onPress={denyPermission}>
            Deny camera
          </Text>
          <Text
            role="button"
            variant="caption"
            color="onBrandSecondary"
            onPress={() => onFailure('unavailable')}
          >
            Fail camera
          </Text>
        </Row>
        <TextInput
          aria-label="Code to scan"
          placeholder="Type a code"
          placeholderTextColor={colors.onBrandSecondary}
          autoCapitalize="none"
          autoCorrect={false}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={submitCode}
          style={[TEXT_STYLES.detail, styles.input, { color: colors.onBrand }]}
        />
      </View>
    );
  }

  return {
    Camera: FakeCamera,
    hasPermission: async () => hasPermission,
    openSettings: async () => setPermission(true),
    setPermission,
  };
}

const styles = StyleSheet.create({
  camera: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  controls: { position: 'absolute', top: SPACING.md },
  input: { width: 120, padding: SPACING.sm, textAlign: 'center' },
});
