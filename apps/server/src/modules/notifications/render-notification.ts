import { type Company, formatMoney, formatPnr, type RecordReference } from '@bus/contract';
import { formatDateTime, formatMinutes } from '../../i18n/format';
import type { Translator } from '../../i18n/translator';
import { formatTimestamp } from '../../values/business-time';
import type { NotificationEvent } from './events';

interface NotificationText {
  title: string;
  body: string;
}

type TripEvent = Extract<NotificationEvent, { tripId: string }>;
type MoneyEvent = Extract<NotificationEvent, { amountCents: number }>;

const TEXT_KEY_BY_KIND = {
  trip_delayed: 'tripDelayed',
  trip_cancelled: 'tripCancelled',
  layout_changed: 'layoutChanged',
  deposit_recorded: 'depositRecorded',
  deposit_confirmed: 'depositConfirmed',
  refund_approval_requested: 'refundApprovalRequested',
  refund_approved: 'refundApproved',
  late_payment: 'latePayment',
  wrong_currency_payment: 'wrongCurrencyPayment',
} as const;

function renderTripEvent(t: Translator, event: TripEvent, timezone: string): NotificationText {
  const departAt = formatDateTime(t, formatTimestamp(event.departAt, timezone));
  const trip = t('notifications.trip', { ...event, departAt });
  const delayMinutes = event.kind === 'trip_delayed' ? event.delayMinutes : undefined;
  const duration = formatMinutes(t, delayMinutes ?? 0);
  const key = delayMinutes === 0 ? 'tripOnTime' : TEXT_KEY_BY_KIND[event.kind];
  return {
    title: t(`notifications.${key}.title`),
    body: t(`notifications.${key}.body`, { ...event, trip, duration }),
  };
}

function renderMoneyEvent(t: Translator, event: MoneyEvent, companyCurrency: string): NotificationText {
  const amount = formatMoney(event.amountCents, 'currency' in event ? event.currency : companyCurrency);
  const pnr = 'pnr' in event ? formatPnr(event.pnr) : undefined;
  const key = TEXT_KEY_BY_KIND[event.kind];
  return {
    title: t(`notifications.${key}.title`),
    body: t(`notifications.${key}.body`, { ...event, amount, pnr }),
  };
}

function getRecordReference(event: NotificationEvent): RecordReference {
  if ('tripId' in event) return { refType: 'trip', refId: event.tripId };
  if ('ticketId' in event) return { refType: 'ticket', refId: event.ticketId };
  return { refType: 'deposit', refId: event.depositId };
}

export function renderNotification(
  t: Translator,
  event: NotificationEvent,
  { currency, timezone }: Pick<Company, 'currency' | 'timezone'>,
): NotificationText & RecordReference {
  const text = 'tripId' in event ? renderTripEvent(t, event, timezone) : renderMoneyEvent(t, event, currency);
  return { ...text, ...getRecordReference(event) };
}
