import { z } from 'zod';
import { timestampSchema } from './common';

export const notificationKindSchema = z.enum([
  'trip_delayed',
  'trip_cancelled',
  'layout_changed',
  'deposit_recorded',
  'deposit_confirmed',
  'refund_approval_requested',
  'refund_approved',
  'late_payment',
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
