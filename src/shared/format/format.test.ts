import { formatWeekday, formatWeekdayIndex } from './date';
import { formatClock, formatDuration, formatSpokenDuration } from './duration';

test.each([
  [0, '0 min', '0 minutes'],
  [59, '59 min', '59 minutes'],
  [60, '1h', '1 hour'],
  [61, '1h 1m', '1 hour 1 minute'],
  [175, '2h 55m', '2 hours 55 minutes'],
])('%i minutes is written "%s" and spoken "%s"', (minutes, expectedText, expectedSpeech) => {
  expect(formatDuration(minutes)).toBe(expectedText);
  expect(formatSpokenDuration(minutes)).toBe(expectedSpeech);
});

test.each([
  [0, '00:00'],
  [299, '04:59'],
  [3600, '60:00'],
])('the clock shows %i seconds as %s', (seconds, expectedText) => {
  expect(formatClock(seconds)).toBe(expectedText);
});

test('a weekday index follows Date.getDay', () => {
  const date = new Date(2026, 2, 4, 12);
  expect(formatWeekdayIndex(date.getDay())).toBe(formatWeekday(date.getTime()));
});
