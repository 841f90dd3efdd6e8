import { buildSession } from '@test/factories';
import { buildAbandonedSession } from '@test/stats';
import { setTimeZone } from '@test/timeZone';

import { buildInsights } from './insights';
import { getWeekRange } from './periods';
import { compareWeeks } from './weekComparison';

const TUESDAY_NOON = '2026-03-31T12:00';
const getInsights = (sessions) => buildInsights(sessions, Date.parse(TUESDAY_NOON), 'mon');
const findRecommendation = (kind, sessions) =>
  getInsights(sessions).recommendations.find((recommendation) => recommendation.kind === kind);

/** Sessions of three weeks earlier, which are in neither of the compared weeks. */
function buildSessionsAtHour(hour, completedCount, abandonedCount = 0) {
  const start = new Date(2026, 2, 10, hour).getTime();
  return [
    ...Array.from({ length: completedCount }, () => buildSession(start)),
    ...Array.from({ length: abandonedCount }, () => buildAbandonedSession(start, 17)),
  ];
}

describe('week over week', () => {
  test('compares Monday to Tuesday noon with the same span of last week', () => {
    const { comparison } = getInsights([
      buildSession('2026-03-23T09:00', 40),
      buildSession('2026-03-24T11:50', 25),
      buildSession('2026-03-26T09:00', 300),
      buildSession('2026-03-30T09:00', 60),
    ]);
    expect(comparison).toEqual({ focusSec: 3600, baselineSec: 3000, change: 0.2 });
  });

  test('the span ends at the same local time after a clock change', () => {
    setTimeZone('Europe/Berlin');
    expect(getInsights([buildSession('2026-03-24T11:00', 120)]).comparison.baselineSec).toBe(3600);
  });

  test('a zero baseline has no change', () => {
    expect(getInsights([buildSession('2026-03-30T09:00')]).comparison.change).toBeNull();
  });

  test('a past week is compared with the whole week before it', () => {
    const sessions = [buildSession('2026-03-15T23:50', 20), buildSession('2026-03-16T09:00', 30)];
    const weeks = sessions.map((session) => getWeekRange(session.startedAt, 'mon'));
    expect(compareWeeks(sessions, weeks, Date.parse(TUESDAY_NOON)).change).toBe(0.5);
  });

  test.each([
    [80, true],
    [81, false],
  ])('%i minutes against 100 is a dropping trend: %s', (minutes, isDropping) => {
    const sessions = [
      buildSession('2026-03-23T09:00', 100),
      buildSession('2026-03-30T09:00', minutes),
    ];
    expect(Boolean(findRecommendation('droppingTrend', sessions))).toBe(isDropping);
  });
});

describe('best hour', () => {
  test('is the highest completion rate among hours with five sessions', () => {
    const sessions = [
      ...buildSessionsAtHour(8, 4),
      ...buildSessionsAtHour(9, 3, 2),
      ...buildSessionsAtHour(10, 4, 1),
    ];
    expect(findRecommendation('bestHour', sessions)).toMatchObject({
      hour: 10,
      totals: { completedCount: 4, finishedCount: 5 },
    });
  });

  test('a tie goes to the higher count', () => {
    expect(
      getInsights([...buildSessionsAtHour(9, 5), ...buildSessionsAtHour(15, 6)]).bestHour,
    ).toBe(15);
  });

  test('a tie in count goes to the earlier hour', () => {
    expect(
      getInsights([...buildSessionsAtHour(15, 5), ...buildSessionsAtHour(9, 5)]).bestHour,
    ).toBe(9);
  });

  test('an hour without a completed session is never the best', () => {
    expect(getInsights(buildSessionsAtHour(9, 0, 5)).bestHour).toBeNull();
  });

  test.each([
    ['2026-03-02T09:00', 9],
    ['2026-03-01T09:00', null],
  ])('only the last 30 days count: a fifth session at %s gives %s', (start, bestHour) => {
    expect(getInsights([...buildSessionsAtHour(9, 4), buildSession(start)]).bestHour).toBe(
      bestHour,
    );
  });
});

describe('shorter sessions', () => {
  test('a rate below 60% suggests a length that the abandoned sessions reached', () => {
    expect(findRecommendation('shorterSessions', buildSessionsAtHour(9, 2, 3))).toMatchObject({
      typicalStopMin: 17,
      suggestedMin: 15,
    });
  });

  test('a rate of exactly 60% suggests nothing', () => {
    expect(findRecommendation('shorterSessions', buildSessionsAtHour(9, 3, 2))).toBeUndefined();
  });

  test('the suggestion is never under five minutes', () => {
    const sessions = [buildAbandonedSession('2026-03-10T09:00', 2)];
    expect(findRecommendation('shorterSessions', sessions).suggestedMin).toBe(5);
  });

  test('five-minute sessions cannot be shortened', () => {
    const sessions = [buildAbandonedSession('2026-03-10T09:00', 2, 5)];
    expect(findRecommendation('shorterSessions', sessions)).toBeUndefined();
  });
});

test('all three recommendations can apply at once', () => {
  const { recommendations } = getInsights([
    ...buildSessionsAtHour(9, 1, 5),
    buildSession('2026-03-23T10:00'),
  ]);
  expect(recommendations.map(({ kind }) => kind)).toEqual([
    'bestHour',
    'droppingTrend',
    'shorterSessions',
  ]);
});
