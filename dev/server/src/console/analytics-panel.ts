import type { ConsolePanel } from './panel';

const VISIBLE_EVENT_COUNT = 10;

export const analyticsPanel: ConsolePanel = {
  title: 'Analytics',

  registerEndpoints(api, { analytics }) {
    api.get('/dev/analytics/events', () => analytics.events);
  },

  async listRows({ analytics }) {
    const recentEvents = analytics.events.slice(-VISIBLE_EVENT_COUNT).reverse();
    return recentEvents.map((event) => ({ text: JSON.stringify(event), actions: [] }));
  },
};
