import { type FormikErrors, type FormikProps, type FormikValues, useFormik } from 'formik';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToApiError } from '../../../api/api-error';
import { Button } from '../../../ui/button';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { Form } from '../../../ui/form/form';
import { useDiscardGuard } from '../../../ui/form/use-discard-guard';
import { goBack } from '../../../ui/navigation';
import { ErrorNotice } from '../../../ui/notice';
import { Screen, ScreenContent } from '../../../ui/screen';
import { showSuccessToast } from '../../../ui/toast';
import { parseRecordInUse, RecordInUseSheet } from './record-in-use-sheet';

interface Deletion {
  /** The button at the end of the form, such as "Delete stop". */
  label: string;
  /** The confirmation's question. */
  title: string;
  /** The consequence of deleting. */
  message: string;
  /** Rejects if the server refuses, as a mutation's `unwrap()` does. */
  onDelete: () => Promise<unknown>;
}

interface DeleteSheetProps {
  deletion: Deletion;
  onDeleted: () => void;
  onClose: () => void;
}

function DeleteSheet({ deletion, onDeleted, onClose }: DeleteSheetProps): ReactNode {
  const { t } = useTranslation();
  const [request, setRequest] = useState<{ isLoading: boolean; error?: unknown }>({ isLoading: false });

  async function deleteRecord(): Promise<void> {
    setRequest({ isLoading: true });
    await deletion.onDelete().then(onDeleted, (error: unknown) => setRequest({ isLoading: false, error }));
  }

  const recordInUse = parseRecordInUse(request.error);
  if (recordInUse) return <RecordInUseSheet details={recordInUse} onClose={onClose} />;
  return (
    <ConfirmSheet
      title={deletion.title}
      message={deletion.message}
      confirmLabel={t('common.delete')}
      mutation={request}
      onConfirm={deleteRecord}
      onClose={onClose}
    />
  );
}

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
  const { discardSheet, allowLeaving } = useDiscardGuard(formik.dirty);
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
