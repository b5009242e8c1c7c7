export const errors = {
  // The app
  NO_CONNECTION: 'No connection. Check Wi-Fi or mobile data, then try again.',
  OUTCOME_PENDING: 'Still checking whether that went through. Don’t repeat it yet.',
  STORAGE_FAILED: 'Nothing was sent, because this device can’t save. Free up some space, then try again.',

  // Any endpoint
  VALIDATION_FAILED: 'Some details aren’t valid. Check them and try again.',
  UNAUTHENTICATED: 'Your session has ended. Sign in again.',
  PERMISSION_DENIED: 'Your role doesn’t allow this. Ask a supervisor.',
  NOT_FOUND: 'This record no longer exists. Go back and refresh the list.',
  IDEMPOTENCY_KEY_REUSED: 'That didn’t go through. Try again.',
  REQUEST_ABORTED: 'That didn’t go through, and nothing was changed. Try again.',
  PAYLOAD_TOO_LARGE: 'That is too much to save at once.',
  TOO_MANY_ATTEMPTS: 'Too many attempts. Wait 15 minutes and try again.',
  INTERNAL_ERROR: 'Something went wrong. Try again.',
  DATABASE_UNAVAILABLE: 'The server is unavailable. Try again in a moment.',

  // Accounts
  INCORRECT_PASSWORD: 'That isn’t your current password.',
  INVALID_RESET_CODE: 'That code is wrong, expired or already used. Check it, or get a new one.',
  INVALID_CREDENTIALS: 'Invalid credentials. Check the company code, username and password.',
  ACCOUNT_DISABLED: 'Account disabled. Ask your admin to turn it back on.',
  NO_COUNTER_ASSIGNED: 'No counter assigned. Ask your admin to give you one.',
  BUILT_IN_ROLE: 'Built-in roles can’t be changed.',
  COUNTER_REQUIRED: 'You need a counter to do this. An admin can assign one to your account.',
  EMAIL_NOT_CONFIGURED: 'Your company doesn’t send codes by email. Ask your admin for a reset code.',
  LAST_ADMIN: 'This is the only active admin. Make someone else an admin first.',

  // Setup
  DUPLICATE_RECORD: 'That already exists.',
  RECORD_IN_USE: 'This is still in use.',

  // Deposits and reports
  DEPOSIT_ALREADY_CONFIRMED: 'The office has already confirmed this deposit, so it is final.',
  DEPOSIT_AMOUNT_MISMATCH: 'That isn’t the recorded amount. Count again, or have the deposit corrected.',
  DEPOSIT_SELF_CONFIRMATION: 'You recorded this deposit, so someone else must confirm it.',
  EXPORT_TOO_LARGE: 'Too many transactions for one file. Choose fewer days, or one agent.',

  // Trips
  TRIP_DEPARTED: 'The coach has already left this stop.',
  TRIP_CANCELLED: 'This trip is cancelled.',
  DELAY_OUT_OF_ORDER:
    'The coach would reach this stop before the previous one. Change that stop’s delay first.',
  SEAT_ASSIGNMENT_REQUIRED: 'Some passengers still need a seat on the new coach.',

  // Tickets
  SEAT_TAKEN: 'Seat just taken. Pick another seat.',
  HOLD_EXPIRED: 'The hold has expired and the seats were released.',
  FARE_NOT_SET: 'This sub-route has no fare. Choose another one.',
  INVALID_TICKET_STATUS: 'This ticket has just changed. Check its status.',
  SEAT_NOT_ON_TICKET: 'That seat is no longer on this ticket.',
  BOOKING_CLOSED: 'Booking closes 2 hours before departure.',
  PASSENGER_BOARDED: 'That passenger has already boarded.',
  RESCHEDULE_NOT_ALLOWED: 'This ticket can’t be rescheduled. Go back to the ticket to see why.',
  QUOTE_CHANGED: 'The amount has just changed. Check it and confirm again.',

  // Payments and refunds
  PAYMENT_REFERENCE_USED: 'That reference was already used for another payment. Check it and type it again.',
  REFUND_APPROVAL_REQUIRED: 'This refund needs a supervisor. Ask one to approve it.',
  REFUND_METHOD_MISMATCH: 'A refund goes back the way it was paid.',
  REFUND_ALREADY_PAID: 'This refund has already been paid. Don’t pay it again.',
};
