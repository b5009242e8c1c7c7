import { useField, useFormikContext } from 'formik';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { SelectField } from '../select-field';

interface FormPickerFieldProps extends Omit<ComponentProps<typeof SelectField>, 'error' | 'onPress'> {
  name: string;
  renderPicker: (closePicker: () => void) => ReactNode;
}

/** A SelectField that opens its own picker, and shows its error from the first submit onward. */
export function FormPickerField({ name, renderPicker, ...props }: FormPickerFieldProps): ReactNode {
  const [, { error }] = useField<unknown>(name);
  const { submitCount } = useFormikContext();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField {...props} error={submitCount > 0 ? error : undefined} onPress={() => setIsOpen(true)} />
      {isOpen && renderPicker(() => setIsOpen(false))}
    </>
  );
}
