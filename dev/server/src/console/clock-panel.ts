import { MINUTE_MS, timestampSchema } from '@bus/contract';
import { z } from 'zod';
import { runJobs } from '../run-jobs';
import type { ConsolePanel } from './panel';

const MINUTES_BY_LABEL = { '+1 min': 1, '+10 min': 10, '+15 min': 15, '+1 hour': 60, '+1 day': 1440 };

export const clockPanel: ConsolePanel = {
  title: 'Clock',

  registerEndpoints(api, environment) {
    const { clock } = environment;

    api.get('/dev/clock', () => ({ now: clock.now() }));

    api.post('/dev/clock/freeze', { schema: { body: z.object({ now: timestampSchema }) } }, ({ body }) => {
      clock.freezeAt(new Date(body.now));
      return { now: clock.now() };
    });

    const advanceSchema = z.object({ minutes: z.number(), shouldRunJobs: z.boolean().default(true) });
    api.post('/dev/clock/advance', { schema: { body: advanceSchema } }, async ({ body }) => {
      clock.advanceBy(body.minutes * MINUTE_MS);
      if (body.shouldRunJobs) await runJobs(environment);
      return { now: clock.now() };
    });
  },

  async listRows({ clock }) {
    const actions = Object.entries(MINUTES_BY_LABEL).map(([label, minutes]) => ({
      label,
      path: '/dev/clock/advance',
      body: { minutes },
    }));
    return [{ text: clock.now().toUTCString(), actions }];
  },
};
