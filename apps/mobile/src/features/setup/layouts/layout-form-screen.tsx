import { type CoachLayout, coachLayoutInputSchema, listSeatNumbers } from '@bus/contract';
import { useLocalSearchParams } from 'expo-router';
import { type FormikErrors, useField } from 'formik';
import Armchair from 'lucide-react-native/icons/armchair';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../ui/badge';
import { FormTextField } from '../../../ui/form/form-text-field';
import { validateWithSchema } from '../../../ui/form/validation';
import { Card } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { RecordLoader } from '../common/record-loader';
import { SetupFormScreen } from '../common/setup-form-screen';
import { LayoutEditor } from './layout-editor';
import { createPresetGrid, type LayoutGrid } from './layout-grid';
import {
  useCreateLayoutMutation,
  useDeleteLayoutMutation,
  useUpdateLayoutMutation,
  useGetLayoutQuery,
} from './layouts-api';

const DEFAULT_ROW_COUNT = 10;

interface LayoutValues {
  name: string;
  grid: LayoutGrid;
}

function LayoutFields(): ReactNode {
  const { t } = useTranslation();
  const [{ value: grid }, , { setValue }] = useField<LayoutGrid>('grid');
  const changeGrid = useCallback((newGrid: LayoutGrid) => void setValue(newGrid), [setValue]);
  return (
    <>
      <Card>
        <FormTextField
          name="name"
          label={t('network.layouts.name')}
          hint={t('network.layouts.nameHint')}
          autoCapitalize="words"
        />
      </Card>
      {listSeatNumbers(grid.cells).length === 0 && (
        <Notice tone="danger" message={t('network.layouts.noSeats')} />
      )}
      <LayoutEditor grid={grid} onChange={changeGrid} />
    </>
  );
}

export function LayoutFormScreen({ layout }: { layout?: CoachLayout }): ReactNode {
  const { t } = useTranslation();
  const [createLayout] = useCreateLayoutMutation();
  const [updateLayout] = useUpdateLayoutMutation();
  const [deleteLayout] = useDeleteLayoutMutation();

  function validateLayout({ name, grid }: LayoutValues): FormikErrors<LayoutValues> {
    const input = { ...grid, name };
    return validateWithSchema(coachLayoutInputSchema, input, { name: t('network.nameError') });
  }

  function saveLayout({ name, grid }: LayoutValues): Promise<CoachLayout> {
    const input = { ...grid, name };
    return (layout ? updateLayout({ ...input, id: layout.id }) : createLayout(input)).unwrap();
  }

  return (
    <SetupFormScreen<LayoutValues, CoachLayout>
      title={t(layout ? 'network.layouts.editTitle' : 'network.layouts.newTitle')}
      renderHeaderAccessory={({ grid }) => (
        <Badge
          tone="primary"
          icon={Armchair}
          label={t('network.layouts.seatCount', { count: listSeatNumbers(grid.cells).length })}
        />
      )}
      initialValues={{
        name: layout?.name ?? '',
        grid: layout ?? createPresetGrid('twoPlusTwo', DEFAULT_ROW_COUNT),
      }}
      validate={validateLayout}
      onSave={saveLayout}
      duplicateMessages={{ name: t('network.layouts.duplicate') }}
      deletion={
        layout && {
          label: t('network.layouts.delete'),
          title: t('network.deleteTitle', { name: layout.name }),
          message: t('network.layouts.deleteMessage'),
          onDelete: () => deleteLayout(layout.id).unwrap(),
        }
      }
    >
      {() => <LayoutFields />}
    </SetupFormScreen>
  );
}

export function EditLayoutScreen(): ReactNode {
  const { t } = useTranslation();
  const { layoutId } = useLocalSearchParams<{ layoutId: string }>();
  return (
    <RecordLoader title={t('network.layouts.editTitle')} query={useGetLayoutQuery(layoutId)}>
      {(layout) => <LayoutFormScreen layout={layout} />}
    </RecordLoader>
  );
}
