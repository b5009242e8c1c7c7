import { z } from 'zod';
import type { Permission } from '../permissions';
import {
  amountCentsSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';

export const MAX_DEPOSIT_REFERENCE_LENGTH = 60;

/** Any one of these shows every user's deposits. */
export const DEPOSIT_VIEW_PERMISSIONS: Permission[] = [
  'deposits.record',
  'deposits.confirm',
  'reports.viewAll',
];

const depositStatusSchema = z.enum(['recorded', 'confirmed']);
export type DepositStatus = z.infer<typeof depositStatusSchema>;

export const depositInputSchema = z.object({
  userId: idSchema.describe('The user whose cash it is.'),
  counterId: idSchema.optional().describe("Defaults to that user's counter, and then to the caller's."),
  amountCents: amountCentsSchema.min(1),
  depositDate: dateSchema.describe('Today or earlier.'),
  reference: createTextSchema(0, MAX_DEPOSIT_REFERENCE_LENGTH).optional(),
});
export type DepositInput = z.infer<typeof depositInputSchema>;

export const depositChangesSchema = depositInputSchema.partial();
export type DepositChanges = z.infer<typeof depositChangesSchema>;

export const depositConfirmationSchema = z.object({
  amountCents: amountCentsSchema.describe(
    'The amount that the caller counted. It must equal the recorded amount.',
  ),
});
export type DepositConfirmation = z.infer<typeof depositConfirmationSchema>;

export const depositListQuerySchema = pageQuerySchema.extend({ status: depositStatusSchema.optional() });
export type DepositListQuery = z.infer<typeof depositListQuerySchema>;

export const depositSchema = z.object({
  id: z.string(),
  status: depositStatusSchema,
  userId: z.string(),
  userName: z.string(),
  counterId: z.string(),
  counterName: z.string(),
  amountCents: z.int(),
  depositDate: dateSchema,
  reference: z.string(),
  recordedByUserId: z.string(),
  recorderName: z.string(),
  recordedAt: timestampSchema,
  confirmerName: z.string().nullable(),
  confirmedAt: timestampSchema.nullable(),
  allowedActions: z.array(z.enum(['edit', 'delete', 'confirm'])),
});
export type Deposit = z.infer<typeof depositSchema>;
