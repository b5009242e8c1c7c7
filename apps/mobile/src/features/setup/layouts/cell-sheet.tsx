import { type LayoutCell, seatNumberSchema } from '@bus/contract';
import { type FormikErrors, useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { ChoiceGroup } from '../../../ui/choice-group';
import { Form } from '../../../ui/form/form';
import { FormTextField } from '../../../ui/form/form-text-field';
import { Sheet } from '../../../ui/sheet';
import { type LayoutGrid, replaceCell, suggestSeatNumber } from './layout-grid';

const CELL_TYPES: LayoutCell['type'][] = ['seat', 'aisle', 'driver', 'blocked'];

interface CellValues {
  type: LayoutCell['type'];
  seatNumber: string;
}

interface CellSheetProps {
  title: string;
  grid: LayoutGrid;
  cellIndex: number;
  onChange: (grid: LayoutGrid) => void;
  onClose: () => void;
}

/** Sets what one cell of the grid holds, and a seat's number. */
export function CellSheet({ title, grid, cellIndex, onChange, onClose }: CellSheetProps): ReactNode {
  const { t } = useTranslation();
  const cell = grid.cells[cellIndex];
  const formik = useFormik<CellValues>({
    initialValues: {
      type: cell?.type ?? 'seat',
      seatNumber: cell?.seatNumber ?? suggestSeatNumber(grid, cellIndex),
    },
    validate: validateCell,
    onSubmit: ({ type, seatNumber }) => {
      const newCell = { type, seatNumber: type === 'seat' ? seatNumberSchema.parse(seatNumber) : null };
      onChange(replaceCell(grid, cellIndex, newCell));
      onClose();
    },
  });

  function validateCell(values: CellValues): FormikErrors<CellValues> {
    if (values.type !== 'seat') return {};
    const { data: seatNumber } = seatNumberSchema.safeParse(values.seatNumber);
    if (seatNumber === undefined) return { seatNumber: t('network.layouts.seatNumberError') };
    const isDuplicate = grid.cells.some(
      (other, index) => index !== cellIndex && other.seatNumber === seatNumber,
    );
    return isDuplicate ? { seatNumber: t('network.layouts.seatNumberDuplicate') } : {};
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={formik.submitForm} />}
    >
      <Form formik={formik}>
        <ChoiceGroup
          label={t('network.layouts.cellType')}
          choices={CELL_TYPES.map((value) => ({ value, label: t(`network.layouts.cellTypes.${value}`) }))}
          value={formik.values.type}
          onChange={(type) => formik.setFieldValue('type', type)}
        />
        {formik.values.type === 'seat' && (
          <FormTextField
            name="seatNumber"
            label={t('network.layouts.seatNumber')}
            autoCapitalize="characters"
            selectTextOnFocus
          />
        )}
      </Form>
    </Sheet>
  );
}
