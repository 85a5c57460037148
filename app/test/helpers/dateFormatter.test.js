import { createDateFormatter } from '../../src/helpers/dateFormatter';
import { restoreTimeZone, setTimeZone } from '../support/timeZone';

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T20:00:00Z') });
  setTimeZone('Europe/London');
});

afterEach(restoreTimeZone);

it.each([
  ['2027-01-08T00:00:00Z', 'today, 00:00'],
  ['2027-01-07T23:59:00Z', 'Thu 7 Jan, 23:59'],
  ['2026-01-08T10:15:00Z', '8 Jan 2026, 10:15'],
])('formats %s as "%s"', (time, expectedText) => {
  const { formatDateTime } = createDateFormatter('en-GB');

  expect(formatDateTime(time)).toBe(expectedText);
});

it.each([
  ['2 s later', '2027-01-08T20:00:02Z'],
  ['with the clock set back', '2027-01-08T19:00:00Z'],
])('takes the day and the time from a new time zone %s', (_description, currentTime) => {
  const { formatDateTime } = createDateFormatter('en-GB');
  formatDateTime('2027-01-08T08:00:00Z');

  setTimeZone('Asia/Tokyo');
  jest.setSystemTime(Date.parse(currentTime));

  expect(formatDateTime('2027-01-08T08:00:00Z')).toBe('Fri 8 Jan, 17:00');
});

it('constructs one Intl.DateTimeFormat for consecutive calls', () => {
  const { formatMonth } = createDateFormatter('en-GB');

  formatMonth('2027-01-08T08:00:00Z');
  formatMonth('2026-12-08T08:00:00Z');

  expect(Intl.DateTimeFormat).toHaveBeenCalledTimes(1);
});
