export const setup = {
  title: 'Setup',
  saved: 'Saved',
  deleted: 'Deleted',
  invalid: 'Not saved. Check what is marked in red.',
  inUse: {
    referenced: {
      title: 'This is still in use',
      message: 'Change or delete these first, then try again.',
    },
    seatsTaken: {
      title: 'Seats are already taken',
      message:
        'Nothing was changed, because it would affect tickets or blocked seats on these trips. To delay or cancel one, or change its coach, use Departures.',
    },
    more: 'There are more besides these.',
    types: { counter: 'Counter', fare: 'Fares', route: 'Route', trip: 'Trip', user: 'User' },
  },
};
