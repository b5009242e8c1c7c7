import type { FormikProps } from 'formik';
import { useDiscardGuard } from './use-discard-guard';

/**
 * A discard guard that also keeps the screen open during a submit, so that the user sees its outcome. A back press
 * made meanwhile opens the discard sheet only if the submit fails.
 */
export function useFormGuard({
  dirty,
  isSubmitting,
}: Pick<FormikProps<unknown>, 'dirty' | 'isSubmitting'>): ReturnType<typeof useDiscardGuard> {
  const { discardSheet, allowLeaving } = useDiscardGuard(dirty || isSubmitting);
  return { discardSheet: isSubmitting ? null : discardSheet, allowLeaving };
}
