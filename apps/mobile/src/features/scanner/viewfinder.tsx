import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { QrCameraProps } from '../../services/qr-scanner';
import { useServices } from '../../services/services';
import { IconButton } from '../../ui/button';
import { createStyles, RADII, SPACING, useColors } from '../../ui/theme';

const MAX_HEIGHT = 360;
const WINDOW_HEIGHT_RATIO = 0.4;
const FRAME_SIZE_RATIO = 0.62;
// Four rounded corners in a 100 × 100 box.
const FRAME_PATH =
  'M2 22V12Q2 2 12 2H22 M78 2H88Q98 2 98 12V22 M98 78V88Q98 98 88 98H78 M22 98H12Q2 98 2 88V78';

interface ViewfinderProps extends Omit<QrCameraProps, 'isTorchOn'> {
  isPaused: boolean;
}

export function Viewfinder({ isPaused, onDetect, onFailure }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { qrScanner } = useServices();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const height = Math.min(useWindowDimensions().height * WINDOW_HEIGHT_RATIO, MAX_HEIGHT);
  const frameSize = height * FRAME_SIZE_RATIO;

  return (
    <View style={[styles.viewfinder, { height }]}>
      <qrScanner.Camera isTorchOn={isTorchOn} onDetect={onDetect} onFailure={onFailure} />
      <View style={styles.overlay}>
        <Svg width={frameSize} height={frameSize} viewBox="0 0 100 100">
          <Path d={FRAME_PATH} fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" />
        </Svg>
      </View>
      {isPaused && (
        <View style={[styles.overlay, styles.scrim]}>
          <ActivityIndicator size="large" color={colors.onBrand} aria-label={t('scanner.checking')} />
        </View>
      )}
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={t(isTorchOn ? 'scanner.turnTorchOff' : 'scanner.turnTorchOn')}
          color={isTorchOn ? 'ink' : 'onBrand'}
          background={isTorchOn ? 'accent' : 'brandMuted'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  viewfinder: { borderRadius: RADII.card, backgroundColor: colors.brand, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  scrim: { backgroundColor: colors.scrim },
  torch: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
}));
