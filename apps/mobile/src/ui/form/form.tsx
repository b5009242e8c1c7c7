import { type FormikContextType, FormikProvider, getIn } from 'formik';
import { createContext, type ReactNode, use, useEffect, useRef, useState } from 'react';
import type { TextInputHandle } from '../text-field';

const InputRegistryContext = createContext(new Map<string, TextInputHandle>());

/** Returns the form's mounted inputs by field name, in the order in which they mounted. */
export function useInputRegistry(): Map<string, TextInputHandle> {
  return use(InputRegistryContext);
}

/** Provides `formik` to the fields inside, and focuses the first invalid one after a refused submit. */
export function Form<Values>({
  formik,
  children,
}: {
  formik: FormikContextType<Values>;
  children: ReactNode;
}): ReactNode {
  const [inputs] = useState(() => new Map<string, TextInputHandle>());
  const handledSubmitCount = useRef(0);
  const { errors, submitCount, isSubmitting } = formik;

  useEffect(() => {
    if (isSubmitting || submitCount === handledSubmitCount.current) return;
    handledSubmitCount.current = submitCount;
    const invalidName = [...inputs.keys()].find((name) => getIn(errors, name) !== undefined);
    if (invalidName !== undefined) inputs.get(invalidName)?.focus();
  }, [errors, inputs, isSubmitting, submitCount]);

  return (
    <FormikProvider value={formik}>
      <InputRegistryContext value={inputs}>{children}</InputRegistryContext>
    </FormikProvider>
  );
}
