import type { Analytics, AnalyticsEvent } from '@bus/server/services/analytics';

const MAX_EVENT_COUNT = 1000;

export interface FakeAnalytics extends Analytics {
  /** The most recent events, oldest first. */
  events: AnalyticsEvent[];
}

export function createFakeAnalytics(): FakeAnalytics {
  const events: AnalyticsEvent[] = [];
  return {
    events,
    trackEvent(event) {
      events.push(event);
      if (events.length > MAX_EVENT_COUNT) events.shift();
    },
  };
}
