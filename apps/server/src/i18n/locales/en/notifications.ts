export const notifications = {
  trip: 'Coach {{coachNumber}} on {{routeName}} ({{departAt}})',
  tripDelayed: {
    title: 'Trip delayed',
    body: '{{trip}} is running {{duration}} late.',
  },
  tripOnTime: {
    title: 'Trip back on time',
    body: '{{trip}} is no longer delayed.',
  },
  tripCancelled: {
    title: 'Trip cancelled',
    body: '{{trip}} will not run. Reason: {{reason}}',
  },
  layoutChanged: {
    title: 'Seat layout changed',
    body: '{{trip}} now has the {{coachType}} layout. Check your passengers’ seats.',
  },
  depositRecorded: {
    title: 'Deposit to confirm',
    body: '{{recorderName}} recorded a deposit of {{amount}} from {{counterName}}.',
  },
  depositConfirmed: {
    title: 'Deposit confirmed',
    body: '{{confirmerName}} confirmed the deposit of {{amount}} from {{counterName}}.',
  },
  refundApprovalRequested: {
    title: 'Refund needs approval',
    body: '{{requesterName}} asks to refund {{amount}} on ticket {{pnr}}.',
  },
  refundApproved: {
    title: 'Refund approved',
    body: '{{approverName}} approved the refund of {{amount}} on ticket {{pnr}}. You can pay it now.',
  },
  latePayment: {
    title: 'Late payment to refund',
    body: 'A QR payment of {{amount}} for ticket {{pnr}} arrived too late. Refund it to the passenger.',
  },
  wrongCurrencyPayment: {
    title: 'Payment in another currency',
    body: 'A QR payment of {{amount}} (reference {{reference}}) for ticket {{pnr}} is in another currency, so it was not accepted. Return it through your payment provider.',
  },
};
