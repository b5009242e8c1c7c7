import { anonymousClient, readBody } from './api-client';

/** The events that the server tracked for `company`, oldest first. */
export async function listAnalyticsEvents(company) {
  const events = await readBody(anonymousClient.get('/dev/analytics/events'));
  return events.filter((event) => event.companyId === company.id);
}
