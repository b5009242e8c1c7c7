import { buildDepositEvent, buildTicketEvent, buildTripEvent } from '@bus/test/factories/notifications';
import { expect, test } from 'vitest';
import { getTranslator } from '../../i18n/translator';
import { renderNotification } from './render-notification';

const TRIP_TEXT = 'Coach 301 on Dhaka – Chattogram (Sat 9 Jan, 11:30)';

function renderInEnglish(event) {
  return renderNotification(getTranslator('en'), event, { currency: 'BDT', timezone: 'Asia/Dhaka' });
}

test.each([
  ['Trip delayed', buildTripEvent({ delayMinutes: 75 }), `${TRIP_TEXT} is running 1 h 15 min late.`],
  ['Trip back on time', buildTripEvent({ delayMinutes: 0 }), `${TRIP_TEXT} is no longer delayed.`],
  ['Trip cancelled', buildTripEvent({ kind: 'trip_cancelled', reason: 'Fog' }), 'will not run. Reason: Fog'],
  ['Seat layout changed', buildTripEvent({ kind: 'layout_changed', coachType: 'AC' }), 'has the AC layout'],
  [
    'Deposit to confirm',
    buildDepositEvent({ kind: 'deposit_recorded', recorderName: 'Mita' }),
    'Mita recorded a deposit of ৳25,000',
  ],
  [
    'Deposit confirmed',
    buildDepositEvent(),
    'Kamal Uddin confirmed the deposit of ৳25,000 from Sayedabad counter.',
  ],
  [
    'Refund needs approval',
    buildTicketEvent({ kind: 'refund_approval_requested', requesterName: 'Arif' }),
    'Arif asks to refund ৳8,100',
  ],
  ['Refund approved', buildTicketEvent(), 'Shirin Akter approved the refund of ৳8,100'],
  [
    'Late payment to refund',
    buildTicketEvent({ kind: 'late_payment' }),
    'A QR payment of ৳8,100 for ticket K7M3 QX9A',
  ],
  [
    'Payment in another currency',
    buildTicketEvent({ kind: 'wrong_currency_payment', currency: 'INR', reference: 'QR-77' }),
    'A QR payment of ₹8,100 (reference QR-77) for ticket K7M3 QX9A',
  ],
])('"%s" states its parameters', (title, event, expectedText) => {
  expect(renderInEnglish(event)).toMatchObject({ title, body: expect.stringContaining(expectedText) });
});

test.each([
  ['trip', buildTripEvent({ tripId: 'record-id' })],
  ['ticket', buildTicketEvent({ ticketId: 'record-id' })],
  ['deposit', buildDepositEvent({ depositId: 'record-id' })],
])('a %s event refers to its record', (refType, event) => {
  expect(renderInEnglish(event)).toMatchObject({ refType, refId: 'record-id' });
});

test('template syntax in a parameter is shown as it was typed', () => {
  const reason = '<Road> & {{tripId}} $t(common.date) $&';

  expect(renderInEnglish(buildTripEvent({ kind: 'trip_cancelled', reason })).body).toContain(reason);
});
