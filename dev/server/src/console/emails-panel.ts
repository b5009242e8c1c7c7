import { z } from 'zod';
import type { ConsolePanel } from './panel';

const MAX_VISIBLE_EMAIL_COUNT = 10;

export const emailsPanel: ConsolePanel = {
  title: 'Sent emails',

  registerEndpoints(api, { mailer }) {
    api.get('/dev/emails', { schema: { querystring: z.object({ to: z.string() }) } }, ({ query }) =>
      mailer.sentEmails.filter((email) => email.to === query.to),
    );
  },

  async listRows({ mailer }) {
    return mailer.sentEmails
      .slice(-MAX_VISIBLE_EMAIL_COUNT)
      .reverse()
      .map(({ to, subject, text }) => ({ text: `To: ${to}\nSubject: ${subject}\n\n${text}`, actions: [] }));
  },
};
