import { getCurrencySymbol } from '@bus/contract';
import type { ReactNode } from 'react';
import { useActor } from '../../state/use-actor';
import { Text } from '../text';
import { FormTextField, type FormTextFieldProps } from './form-text-field';

/** Holds the amount as typed. Validate it with `getAmountError`, and read it with `parseAmount`. */
export function FormAmountField(props: FormTextFieldProps): ReactNode {
  const { currency } = useActor().company;
  return (
    <FormTextField
      inputMode="decimal"
      accessory={<Text color="secondaryText">{getCurrencySymbol(currency)}</Text>}
      {...props}
    />
  );
}
