import { paperWidthMmSchema } from '@bus/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { type KeyValueStore, readJsonItem, writeJsonItem } from '../../services/key-value-store';
import { printerSchema } from '../../services/printer-transport';
import type { AppThunk } from '../../state/core-state';

const STORAGE_KEY = 'printer-settings';

const printerSettingsSchema = z.object({
  printer: printerSchema.nullable(),
  paperWidthMm: paperWidthMmSchema,
  isAutoPrintEnabled: z.boolean(),
});
export type PrinterSettings = z.infer<typeof printerSettingsSchema>;

const initialState: PrinterSettings = { printer: null, paperWidthMm: 58, isAutoPrintEnabled: false };

/** The settings belong to the device, so they outlive a session. */
export const printerSettingsSlice = createSlice({
  name: 'printerSettings',
  initialState,
  reducers: {
    printerSettingsChanged: (state, { payload }: PayloadAction<Partial<PrinterSettings>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectPrinterSettings: (state) => state },
});

export const { printerSettingsChanged } = printerSettingsSlice.actions;
export const { selectPrinterSettings } = printerSettingsSlice.selectors;

export function restorePrinterSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyValueStore }) => {
    const settings = await readJsonItem(keyValueStore, STORAGE_KEY, printerSettingsSchema);
    if (settings !== null) dispatch(printerSettingsChanged(settings));
  };
}

export function storePrinterSettings(store: KeyValueStore, settings: PrinterSettings): Promise<void> {
  return writeJsonItem(store, STORAGE_KEY, settings);
}
