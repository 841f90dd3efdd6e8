import { setTimeZone } from '@test/timeZone';

import { getPresetRange, setFirstDay, setLastDay } from './exportPeriod';

const parseDay = (date) => new Date(`${date}T00:00`).getTime();
const parseRange = (start, end) => ({ start: parseDay(start), end: parseDay(end) });

test.each([
  ['thisWeek', 'mon', '2026-03-30', '2026-04-02'],
  ['thisWeek', 'sun', '2026-03-29', '2026-04-02'],
  ['lastWeek', 'mon', '2026-03-23', '2026-03-30'],
  ['thisMonth', 'mon', '2026-04-01', '2026-04-02'],
  ['lastMonth', 'mon', '2026-03-01', '2026-04-01'],
  ['thisYear', 'mon', '2026-01-01', '2026-04-02'],
  ['allTime', 'mon', '2024-07-09', '2026-04-02'],
])('on 1 April in Berlin, %s from %s is [%s, %s)', (preset, weekStart, start, end) => {
  setTimeZone('Europe/Berlin');
  const historyBounds = {
    first: new Date('2024-07-09T15:00').getTime(),
    last: parseDay('2026-02-01'),
  };
  const range = getPresetRange(preset, { today: parseDay('2026-04-01'), weekStart, historyBounds });
  expect(range).toEqual(parseRange(start, end));
});

test('a first day after the last moves the last', () => {
  const range = setFirstDay(parseRange('2026-03-01', '2026-03-05'), parseDay('2026-03-10'));
  expect(range).toEqual(parseRange('2026-03-10', '2026-03-11'));
});

test('a last day before the first moves the first', () => {
  const range = setLastDay(parseRange('2026-03-01', '2026-03-05'), parseDay('2026-02-10'));
  expect(range).toEqual(parseRange('2026-02-10', '2026-02-11'));
});
