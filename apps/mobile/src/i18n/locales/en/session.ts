export const session = {
  appName: 'Bus Ticket Counter',
  signIn: 'Sign in',
  companyCode: 'Company code',
  username: 'Username',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  fieldErrors: {
    companyCode: 'Enter your company’s code.',
    username: 'Enter your username.',
    password: 'Enter your password.',
  },
  unavailable: 'Sign-in unavailable. The server isn’t answering. Trying again in {{seconds}} s.',
  signOutReasons: {
    inactive: 'You were signed out after 12 hours without activity.',
    expired: 'Your session has ended. Sign in again.',
  },
  noCounter: 'No counter',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  confirmSignOut: 'Sign out now',
  signOutMessage:
    'Tickets and reports saved on this device will be erased. You’ll need a connection to sign in again.',
};
