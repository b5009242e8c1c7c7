export const emails = {
  greeting: 'Hello {{displayName}},',
  accountDetails: 'Company code: {{companyCode}}\nUsername: {{username}}',
  accountCreated: {
    subject: 'Your {{companyName}} account is ready',
    body: '{{companyName}} created an account for you in Bus Ticket Counter. Sign in with the password from your admin, or tap “Forgot password?” to choose your own.',
  },
  accountDisabled: {
    subject: 'Your {{companyName}} account was disabled',
    body: 'You can no longer sign in to Bus Ticket Counter. If this is a mistake, contact your admin.',
  },
  passwordChanged: {
    subject: 'Your {{companyName}} password was changed',
    body: 'Your Bus Ticket Counter password was changed. If you didn’t expect this, contact your admin now.',
  },
  resetCode: {
    subject: 'Your {{companyName}} password reset code',
    body: 'Your reset code is {{code}}\n\nType it in Bus Ticket Counter within {{minutes}} minutes. It works once. If you didn’t ask for it, ignore this email: your password stays the same.',
  },
};
