export const qrPayment = {
  title: 'QR payment',
  prompt: 'Ask the passenger to scan and pay',
  amount: 'Amount to pay',
  code: 'Payment QR code',
  waiting: 'Waiting for payment',
  timeLeft: 'Code expires in {{time}}',
  seatsHeld_one: 'Seat {{seats}} stays held until this code expires.',
  seatsHeld_other: 'Seats {{seats}} stay held until this code expires.',
  scan: 'Scan the passenger’s code',
  scanHelp: 'Point the camera at the payment code in the passenger’s wallet app.',
  showCodeInstead: 'Show our QR code instead',
  payAnotherWay: 'Pay another way',
  choosePayment: 'Choose how to pay',
  startAgain: 'Start again',
  statusUnknown: 'The payment service isn’t answering. The passenger may have paid, so we keep checking.',
  offline:
    'Can’t check the payment until the connection is back. Ask the passenger before taking it another way.',
  confirming: { title: 'Code scanned', message: 'Ask the passenger to confirm the payment on their phone.' },
  timeout: {
    title: 'The payment service isn’t answering',
    message: 'We keep trying. You can wait, or take the payment another way.',
  },
  failed: {
    title: 'Payment failed',
    message: 'The payment was declined. Try QR again, or take cash or a card.',
  },
  expired: { title: 'QR code expired', message: 'No payment arrived. The seats are still reserved.' },
  released: { title: 'QR code expired', message: 'No payment arrived, so the seats were released.' },
  overpaid: {
    title: 'Paid, but not sold',
    message: 'The payment came too late or had the wrong amount. Open the ticket to refund it in full.',
  },
};
