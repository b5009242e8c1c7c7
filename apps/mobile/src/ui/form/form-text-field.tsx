import { useField } from 'formik';
import { type ReactNode, useCallback } from 'react';
import { TextField, type TextFieldProps, type TextInputHandle } from '../text-field';
import { useInputRegistry } from './form';

export interface FormTextFieldProps extends TextFieldProps {
  name: string;
  /** The field that the keyboard's next key moves to. */
  nextName?: string;
}

/** Shows its error from the first submit onward. */
export function FormTextField({ name, nextName, ...props }: FormTextFieldProps): ReactNode {
  const [{ value }, { error, touched }, { setValue }] = useField<string>(name);
  const inputs = useInputRegistry();
  const registerInput = useCallback(
    (input: TextInputHandle | null) => {
      if (input === null) inputs.delete(name);
      else inputs.set(name, input);
    },
    [inputs, name],
  );

  return (
    <TextField
      ref={registerInput}
      value={value}
      onChangeText={(text) => void setValue(text)}
      error={touched ? error : undefined}
      returnKeyType={nextName === undefined ? 'done' : 'next'}
      submitBehavior={nextName === undefined ? 'blurAndSubmit' : 'submit'}
      onSubmitEditing={nextName === undefined ? undefined : () => inputs.get(nextName)?.focus()}
      {...props}
    />
  );
}
