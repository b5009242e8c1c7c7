import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, RADII } from './theme';

/** Illustrates a figure that the text beside it states. */
export function ProgressBar({ value, max }: { value: number; max: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${max === 0 ? 0 : (100 * value) / max}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { alignSelf: 'stretch', height: 6, borderRadius: RADII.pill, backgroundColor: colors.divider },
  fill: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
