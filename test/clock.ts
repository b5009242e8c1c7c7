import { anonymousClient, readBody } from './api-client';

/** Every test starts with the server's clock frozen here: Saturday morning in the test companies' time zone. */
export const START_TIME = '2027-01-09T09:41:00+06:00';
export const TODAY = '2027-01-09';
export const TOMORROW = '2027-01-10';

export async function getServerTime() {
  return new Date((await readBody(anonymousClient.get('/dev/clock'))).now);
}

export async function setClock(now) {
  await readBody(anonymousClient.post('/dev/clock/freeze', { now }));
}

/** Moves the clock without running any job. After 12 hours, clients need `renewSession()`. */
export async function advanceClock({ hours = 0, minutes = 0, seconds = 0 }) {
  const body = { minutes: hours * 60 + minutes + seconds / 60, shouldRunJobs: false };
  await readBody(anonymousClient.post('/dev/clock/advance', body));
}

/** Runs every scheduled job once, then every enqueued job. */
export async function runJobs() {
  await readBody(anonymousClient.post('/dev/clock/advance', { minutes: 0, shouldRunJobs: true }));
}
