import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';
import { createStyles, MIN_TOUCH_SIZE, RADII, SPACING } from './theme';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (message === undefined) return null;
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}

interface FieldProps {
  /** Omitted when the control shows its own label. */
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A form control with its label above, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <Column gap="xs">
      {label !== undefined && (
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      )}
      {children}
      {hint !== undefined && error === undefined && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
      <FieldError message={error} />
    </Column>
  );
}

/** The outline that text fields and select fields share. */
export const useFieldBoxStyles = createStyles((colors) => ({
  box: {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
