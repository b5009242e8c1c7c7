import { z } from 'zod';
import { DEFAULT_LANGUAGE, languageSchema } from '../values/language';
import { timestampSchema } from './common';

const notificationKindSchema = z.enum([
  'trip_delayed',
  'trip_cancelled',
  'layout_changed',
  'deposit_recorded',
  'deposit_confirmed',
  'refund_approval_requested',
  'refund_approved',
  'late_payment',
  'wrong_currency_payment',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** The record that a notification opens. */
const recordReferenceSchema = z.object({
  refType: z.enum(['trip', 'ticket', 'deposit']),
  refId: z.guid(),
});
export type RecordReference = z.infer<typeof recordReferenceSchema>;

export const notificationSchema = recordReferenceSchema.extend({
  id: z.string(),
  kind: notificationKindSchema,
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

/** The Android notification channel that the app creates and the server sends to. */
export const PUSH_CHANNEL_ID = 'operations';

export const pushDataSchema = recordReferenceSchema.extend({ notificationId: z.guid() });
export type PushData = z.infer<typeof pushDataSchema>;

export const pushDeviceInputSchema = z.object({
  pushToken: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'must be an Expo push token'),
  language: languageSchema.default(DEFAULT_LANGUAGE),
});
export type PushDeviceInput = z.infer<typeof pushDeviceInputSchema>;
