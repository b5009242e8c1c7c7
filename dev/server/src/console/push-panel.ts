import { runTransaction } from '@bus/server/context';
import type { NotificationEvent } from '@bus/server/modules/notifications/events';
import { notifyUsers } from '@bus/server/modules/notifications/notify-users';
import type { Recipients } from '@bus/server/modules/notifications/recipients';
import { z } from 'zod';
import type { ConsolePanel } from './panel';

const VISIBLE_MESSAGE_COUNT = 20;

const notificationInputSchema = z.object({
  companyId: z.string(),
  event: z.custom<NotificationEvent>(),
  recipients: z.custom<Recipients>(),
});

export const pushPanel: ConsolePanel = {
  title: 'Push notifications',

  registerEndpoints(api, environment) {
    api.get('/dev/pushes', () => environment.notifier.messages);

    api.post('/dev/notifications', async (request, reply) => {
      const { companyId, event, recipients } = notificationInputSchema.parse(request.body);
      await runTransaction(environment, (context) => notifyUsers(context, companyId, event, recipients));
      return reply.code(204).send();
    });
  },

  async listRows({ notifier }) {
    return notifier.messages
      .slice(-VISIBLE_MESSAGE_COUNT)
      .reverse()
      .map(({ pushToken, title, body }) => ({ text: `${title}: ${body} (to ${pushToken})`, actions: [] }));
  },
};
