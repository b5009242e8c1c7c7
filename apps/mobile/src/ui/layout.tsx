import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { createStyles, RADII, SPACING } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: StackProps): ReactNode {
  const layoutStyle = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layoutStyle, isFlexible && { flex: 1 }, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  canWrap,
  style,
  ...props
}: StackProps & { canWrap?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

export function Card({ gap = 'md', style, ...props }: StackProps): ReactNode {
  return <Column {...props} gap={gap} style={[useStyles().card, style]} />;
}

export function Divider({ isInset = false }: { isInset?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

/** A card of rows that have their own padding, with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.listCard}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider isInset />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADII.card, padding: SPACING.lg },
  listCard: { backgroundColor: colors.surface, borderRadius: RADII.card, overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.divider },
  inset: { marginHorizontal: SPACING.lg },
}));
