import type { ReactNode } from 'react';
import { Text } from '../text';
import { FormTextField, type FormTextFieldProps } from './form-text-field';

/** Holds the percentage as typed. Read it with `parseHundredths`. */
export function FormPercentField(props: FormTextFieldProps): ReactNode {
  return (
    <FormTextField
      inputMode="decimal"
      selectTextOnFocus
      accessory={<Text color="secondaryText">%</Text>}
      {...props}
    />
  );
}
