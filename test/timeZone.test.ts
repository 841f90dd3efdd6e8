import { setTimeZone } from '@test/timeZone';

const NOON_UTC = Date.UTC(2026, 0, 15, 12);

test('setTimeZone changes the local time of dates', () => {
  setTimeZone('America/Los_Angeles');

  expect(new Date(NOON_UTC).getHours()).toBe(4);
});

test('each test starts in UTC', () => {
  expect(new Date(NOON_UTC).getHours()).toBe(12);
});
