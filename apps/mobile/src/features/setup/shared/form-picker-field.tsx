import { useField } from 'formik';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { SelectField } from '../../../ui/select-field';

interface FormPickerFieldProps extends Omit<ComponentProps<typeof SelectField>, 'error' | 'onPress'> {
  name: string;
  renderPicker: (closePicker: () => void) => ReactNode;
}

/** A SelectField that opens its own picker, and shows its error from the first submit onward. */
export function FormPickerField({ name, renderPicker, ...props }: FormPickerFieldProps): ReactNode {
  const [, { error, touched }] = useField<unknown>(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField {...props} error={touched ? error : undefined} onPress={() => setIsOpen(true)} />
      {isOpen && renderPicker(() => setIsOpen(false))}
    </>
  );
}
