import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, useColors } from './theme';

/** A ring where a journey starts, and a dot where it ends. */
export function StopMarker({ isDestination = false }: { isDestination?: boolean }): ReactNode {
  const { primary, surface } = useColors();
  return (
    <View
      style={{
        width: 14,
        height: 14,
        borderRadius: RADII.pill,
        borderWidth: 3,
        borderColor: primary,
        backgroundColor: isDestination ? primary : surface,
      }}
    />
  );
}
