import { randomUUID } from 'node:crypto';
import Mixpanel from 'mixpanel';
import type { Logger } from 'pino';
import { z } from 'zod';
import { parseSettings } from '../config';
import type { Analytics, AnalyticsEvent } from '../services/analytics';

// The SDK has no timeout. This limit bounds the sockets that an unresponsive Mixpanel can hold open.
const MAX_PENDING_EVENT_COUNT = 100;

const environmentSchema = z.object({
  MIXPANEL_TOKEN: z.string().optional(),
  MIXPANEL_URL: z.url({ protocol: /^https?$/ }).default('https://api.mixpanel.com'),
});

/** Names each property, so that one which a caller adds by spreading an object is never sent. */
function getEventProperties(event: AnalyticsEvent): Record<string, string | number> {
  switch (event.name) {
    case 'sale_completed':
      return { method: event.method, seat_count: event.seatCount, amount_cents: event.amountCents };
    case 'hold_conflict':
      return { seat_count: event.seatCount };
    case 'refund_done':
      return { method: event.method, amount_cents: event.amountCents, fee_cents: event.feeCents };
    case 'print_failed':
      return { reason: event.reason, printer_kind: event.printerKind };
  }
}

/** Returns null unless MIXPANEL_TOKEN is set. Throws if a setting is invalid. */
export function createMixpanelAnalytics(environment: NodeJS.ProcessEnv, logger: Logger): Analytics | null {
  const settings = parseSettings(environmentSchema, environment);
  if (!settings.MIXPANEL_TOKEN) return null;
  const { host, protocol } = new URL(settings.MIXPANEL_URL);
  const mixpanel = Mixpanel.init(settings.MIXPANEL_TOKEN, { host, protocol: protocol.replace(':', '') });
  let pendingEventCount = 0;

  function sendEvent(event: AnalyticsEvent): Promise<void> {
    return new Promise((resolve, reject) => {
      const properties = {
        ...getEventProperties(event),
        distinct_id: event.userId,
        company_id: event.companyId,
        $insert_id: randomUUID(),
      };
      mixpanel.track(event.name, properties, (error) => (error ? reject(error) : resolve()));
    });
  }

  return {
    trackEvent(event) {
      if (pendingEventCount >= MAX_PENDING_EVENT_COUNT) {
        logger.debug({ event: event.name, pendingEventCount }, 'Dropped an analytics event');
        return;
      }
      pendingEventCount += 1;
      void sendEvent(event)
        .catch((error: unknown) =>
          logger.debug({ event: event.name, err: error }, 'Dropped an analytics event'),
        )
        .finally(() => (pendingEventCount -= 1));
    },
  };
}
