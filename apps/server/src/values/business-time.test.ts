import { expect, test } from 'vitest';
import { formatTimestamp, getBusinessDate } from './business-time';

test.each([
  ['2027-01-09T19:45:00Z', 'Asia/Dhaka', '2027-01-10T01:45:00+06:00'],
  ['2027-01-09T19:45:00.250Z', 'Asia/Kathmandu', '2027-01-10T01:30:00.250+05:45'],
  ['2027-01-09T19:45:00Z', 'America/St_Johns', '2027-01-09T16:15:00-03:30'],
  ['2027-07-09T19:45:00Z', 'Europe/London', '2027-07-09T20:45:00+01:00'],
  ['2027-01-09T19:45:00Z', 'UTC', '2027-01-09T19:45:00+00:00'],
])('%s in %s formats as %s', (instant, timezone, expectedTimestamp) => {
  expect(formatTimestamp(instant, timezone)).toBe(expectedTimestamp);
});

test("the business date changes at the company's midnight", () => {
  const instants = ['2027-01-09T17:59:59Z', '2027-01-09T18:00:00Z'];

  expect(instants.map((instant) => getBusinessDate(new Date(instant), 'Asia/Dhaka'))).toEqual([
    '2027-01-09',
    '2027-01-10',
  ]);
});

test('the offset changes at the second when daylight saving time starts', () => {
  const instants = ['2027-03-28T00:59:59Z', '2027-03-28T01:00:00Z'];

  expect(instants.map((instant) => formatTimestamp(instant, 'Europe/London'))).toEqual([
    '2027-03-28T00:59:59+00:00',
    '2027-03-28T02:00:00+01:00',
  ]);
});
