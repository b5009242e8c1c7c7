import type { ReactNode } from 'react';
import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';
import { SPACING, useColors } from './theme';

export function QrCode({ value, size, label }: { value: string; size: number; label: string }): ReactNode {
  const { paper, ink } = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ padding: SPACING.sm, borderRadius: SPACING.sm, backgroundColor: paper }}
    >
      <QrCodeSvg value={value} size={size} color={ink} backgroundColor={paper} />
    </View>
  );
}
