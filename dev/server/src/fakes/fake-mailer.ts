import type { Email, Mailer } from '@bus/server/services/mailer';

export interface FakeMailer extends Mailer {
  /** Oldest first. */
  sentEmails: Email[];
}

export function createFakeMailer(): FakeMailer {
  const sentEmails: Email[] = [];
  return {
    sentEmails,
    async sendEmail(email) {
      sentEmails.push(email);
    },
  };
}
