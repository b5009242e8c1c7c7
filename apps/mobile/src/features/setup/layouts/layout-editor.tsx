import { type LayoutCell, MAX_LAYOUT_COLUMN_COUNT, MAX_LAYOUT_ROW_COUNT } from '@bus/contract';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceGroup } from '../../../ui/choice-group';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { Field } from '../../../ui/field';
import { Card, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStyles, MIN_TOUCH_SIZE, RADII } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { CoachGrid, SteeringWheel } from '../../seat-map/coach-grid';
import { SeatTile } from '../../seat-map/seat-tile';
import { CellSheet } from './cell-sheet';
import {
  addColumn,
  addRow,
  createPresetGrid,
  findNumbering,
  findPreset,
  type LayoutGrid,
  NUMBERINGS,
  numberSeats,
  type Preset,
  PRESETS,
  removeColumn,
  removeRow,
} from './layout-grid';
import { Stepper } from './stepper';

interface LayoutEditorProps {
  grid: LayoutGrid;
  onChange: (grid: LayoutGrid) => void;
}

/** Asks before a preset replaces cells or seat numbers that were edited. */
function PresetField({ grid, onChange }: LayoutEditorProps): ReactNode {
  const { t } = useTranslation();
  const [presetToConfirm, setPresetToConfirm] = useState<Preset | null>(null);
  const currentPreset = findPreset(grid);
  const numbering = findNumbering(grid);
  const hasEdits = currentPreset === null || numbering === null;

  function applyPreset(preset: Preset): void {
    setPresetToConfirm(null);
    onChange(createPresetGrid(preset, grid.rowCount, numbering ?? 'byRow'));
  }

  return (
    <Field label={t('network.layouts.preset')}>
      <ChoiceGroup
        label={t('network.layouts.preset')}
        choices={PRESETS.map((value) => ({ value, label: t(`network.layouts.presets.${value}`) }))}
        value={currentPreset}
        onChange={hasEdits ? setPresetToConfirm : applyPreset}
      />
      {presetToConfirm !== null && (
        <ConfirmSheet
          title={t('network.layouts.resetTitle')}
          message={t('network.layouts.resetMessage')}
          confirmLabel={t('network.layouts.reset')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={() => applyPreset(presetToConfirm)}
          onClose={() => setPresetToConfirm(null)}
        />
      )}
    </Field>
  );
}

function GridControls({ grid, onChange }: LayoutEditorProps): ReactNode {
  const { t } = useTranslation();
  const numbering = findNumbering(grid);
  return (
    <Card>
      <PresetField grid={grid} onChange={onChange} />
      <Row>
        <Stepper
          label={t('network.layouts.rows')}
          count={grid.rowCount}
          maxCount={MAX_LAYOUT_ROW_COUNT}
          decrement={{ label: t('network.layouts.removeRow'), onPress: () => onChange(removeRow(grid)) }}
          increment={{ label: t('network.layouts.addRow'), onPress: () => onChange(addRow(grid)) }}
        />
        <Stepper
          label={t('network.layouts.columns')}
          count={grid.columnCount}
          maxCount={MAX_LAYOUT_COLUMN_COUNT}
          decrement={{
            label: t('network.layouts.removeColumn'),
            onPress: () => onChange(removeColumn(grid)),
          }}
          increment={{ label: t('network.layouts.addColumn'), onPress: () => onChange(addColumn(grid)) }}
        />
      </Row>
      <Field label={t('network.layouts.numbering')}>
        <ChoiceGroup
          label={t('network.layouts.numbering')}
          choices={NUMBERINGS.map((value) => ({ value, label: t(`network.layouts.numberings.${value}`) }))}
          value={numbering}
          onChange={(newNumbering) => onChange(numberSeats(grid, newNumbering))}
        />
      </Field>
    </Card>
  );
}

function CellTile({ cell }: { cell: LayoutCell }): ReactNode {
  const styles = useStyles();
  if (cell.type === 'aisle' || cell.type === 'driver') {
    return <View style={styles.emptyCell}>{cell.type === 'driver' && <SteeringWheel />}</View>;
  }
  return (
    <SeatTile appearance={cell.type === 'seat' ? 'free' : 'blocked'} seatNumber={cell.seatNumber ?? ''} />
  );
}

/** `onChange` must keep its identity between renders, or typing the layout's name re-renders every cell. */
export const LayoutEditor = memo(function LayoutEditor({ grid, onChange }: LayoutEditorProps): ReactNode {
  const { t } = useTranslation();
  const [openCellIndex, setOpenCellIndex] = useState<number | null>(null);

  function formatPosition(cellIndex: number): string {
    const row = Math.floor(cellIndex / grid.columnCount) + 1;
    return t('network.layouts.position', { row, column: (cellIndex % grid.columnCount) + 1 });
  }

  function describeCell({ type, seatNumber }: LayoutCell, cellIndex: number): string {
    if (type === 'seat') return t('network.layouts.seatLabel', { seatNumber });
    return `${formatPosition(cellIndex)}: ${t(`network.layouts.cellTypes.${type}`)}`;
  }

  return (
    <>
      <GridControls grid={grid} onChange={onChange} />
      <Text variant="caption" color="secondaryText" align="center">
        {t('network.layouts.gridHelp')}
      </Text>
      <CoachGrid
        layout={grid}
        renderCell={(cell, cellIndex) => (
          <Touchable aria-label={describeCell(cell, cellIndex)} onPress={() => setOpenCellIndex(cellIndex)}>
            <CellTile cell={cell} />
          </Touchable>
        )}
      />
      {openCellIndex !== null && (
        <CellSheet
          title={formatPosition(openCellIndex)}
          grid={grid}
          cellIndex={openCellIndex}
          onChange={onChange}
          onClose={() => setOpenCellIndex(null)}
        />
      )}
    </>
  );
});

const useStyles = createStyles((colors) => ({
  emptyCell: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADII.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.divider,
  },
}));
