export const pendingRequests = {
  checkingMessage: 'The answer didn’t arrive, so we’re asking the server. Nothing is sent twice.',
  detach: 'Keep checking in the background',
  openTicket: 'Open ticket',
  sale: {
    checking: 'Checking whether the ticket was sold',
    completed: {
      title: 'Your last sale went through',
      message: 'Don’t sell it again. Open the ticket to finish.',
    },
    aborted: {
      title: 'Your last sale didn’t go through',
      message: 'No payment was recorded. Sell it again, or return the money.',
    },
    unknown: {
      title: 'Check your last sale',
      message: 'It was interrupted more than a day ago. The ticket shows whether it was sold.',
    },
  },
  refund: {
    checking: 'Checking whether the refund was recorded',
    completed: {
      title: 'Your last refund went through',
      message: 'It is recorded as paid. Give the passenger the money if you haven’t yet.',
    },
    aborted: {
      title: 'Your last refund didn’t go through',
      message: 'Nothing was recorded. Make the refund again, and hand over the money only once.',
    },
    unknown: {
      title: 'Check your last refund',
      message: 'It was interrupted more than a day ago. The ticket shows whether it was paid.',
    },
  },
  change: {
    checking: 'Checking whether that went through',
    completed: { title: 'Your last action went through', message: 'It is saved. Don’t repeat it.' },
    aborted: {
      title: 'Your last action didn’t go through',
      message: 'Nothing was changed. Do it again if you still need it.',
    },
    unknown: {
      title: 'Check your last action',
      message: 'It was interrupted more than a day ago. Look it up before you repeat it.',
    },
  },
};
