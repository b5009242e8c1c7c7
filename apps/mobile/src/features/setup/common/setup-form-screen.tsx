import { type FormikErrors, type FormikProps, type FormikValues, useFormik } from 'formik';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToApiError } from '../../../api/api-error';
import { Button } from '../../../ui/button';
import { Form } from '../../../ui/form/form';
import { useFormGuard } from '../../../ui/form/use-form-guard';
import { goBack } from '../../../ui/navigation';
import { ErrorNotice } from '../../../ui/notice';
import { Screen, ScreenContent } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { showSuccessToast } from '../../../ui/toast';
import { DeleteSheet, type Deletion } from './delete-sheet';
import { parseRecordInUse, RecordInUseSheet } from './record-in-use-sheet';

interface SetupFormScreenProps<Values, Result> {
  title: string;
  subtitle?: string;
  renderHeaderAccessory?: (values: Values) => ReactNode;
  initialValues: Values;
  validate: (values: Values) => FormikErrors<Values>;
  /** Rejects if the server refuses, as a mutation's `unwrap()` does. */
  onSave: (values: Values) => Promise<Result>;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?: (result: Result) => void;
  /** By field name, what to show under a field that the server reports as DUPLICATE_RECORD. */
  duplicateMessages?: Record<string, string>;
  /** The same for VALIDATION_FAILED, where only the server can apply a rule. */
  invalidMessages?: Record<string, string>;
  deletion?: Deletion;
  children: (formik: FormikProps<Values>) => ReactNode;
}

/** A form that creates or edits one setup record. It keeps its input whenever the server refuses. */
export function SetupFormScreen<Values extends FormikValues, Result>({
  title,
  subtitle,
  renderHeaderAccessory,
  initialValues,
  validate,
  onSave,
  onSaved = goBack,
  duplicateMessages = {},
  invalidMessages = {},
  deletion,
  children,
}: SetupFormScreenProps<Values, Result>): ReactNode {
  const { t } = useTranslation();
  const [saveError, setSaveError] = useState<unknown>();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const formik = useFormik<Values>({ initialValues, validate, onSubmit: saveRecord });
  const { discardSheet, allowLeaving } = useFormGuard(formik);
  const recordInUse = parseRecordInUse(saveError);

  async function saveRecord(values: Values): Promise<void> {
    setSaveError(undefined);
    await onSave(values).then(handleSaved, handleSaveError);
  }

  function handleSaved(result: Result): void {
    showSuccessToast(t('setup.saved'));
    allowLeaving();
    onSaved(result);
  }

  function handleSaveError(error: unknown): void {
    const { code, details } = convertToApiError(error);
    const field = details?.fields?.[0]?.field ?? '';
    const message = code === 'DUPLICATE_RECORD' ? duplicateMessages[field] : invalidMessages[field];
    if (message === undefined) setSaveError(error);
    else formik.setFieldError(field, message);
  }

  function handleDeleted(): void {
    setIsDeleteSheetOpen(false);
    showSuccessToast(t('setup.deleted'));
    allowLeaving();
    goBack();
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      headerAccessory={renderHeaderAccessory?.(formik.values)}
      footer={
        <>
          {recordInUse === undefined && <ErrorNotice error={saveError} />}
          {formik.submitCount > 0 && !formik.isValid && (
            <Text variant="caption" color="danger" align="center">
              {t('setup.invalid')}
            </Text>
          )}
          <Button label={t('common.save')} isLoading={formik.isSubmitting} onPress={formik.submitForm} />
        </>
      }
    >
      <ScreenContent>
        <Form formik={formik}>{children(formik)}</Form>
        {deletion && (
          <Button
            variant="dangerTinted"
            icon={Trash2}
            label={deletion.label}
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        )}
      </ScreenContent>
      {deletion && isDeleteSheetOpen && (
        <DeleteSheet
          deletion={deletion}
          onDeleted={handleDeleted}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
      {recordInUse && <RecordInUseSheet details={recordInUse} onClose={() => setSaveError(undefined)} />}
      {discardSheet}
    </Screen>
  );
}
