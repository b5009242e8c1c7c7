import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SPACING } from './theme';

/** Chips that scroll sideways, out to the edges of the screen. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -SPACING.lg }}
      contentContainerStyle={{ gap: SPACING.sm, paddingHorizontal: SPACING.lg }}
    >
      {children}
    </ScrollView>
  );
}
