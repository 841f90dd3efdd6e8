import { MINUTE_MS } from '@/shared/time';
import { fireEvent, screen } from '@testing-library/react-native';
import * as keepAwake from 'expo-keep-awake';

import { sessions } from '@/shared/database/schema';
import { buildSession, buildTag } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { advanceTime, flushUpdates, suspendApp } from '@test/time';
import { getClock, pressTimerControl, runFocus } from '@test/timerScreen';

import { selectTag } from '../timerRepository';
import * as goalCard from './GoalCard';

const now = '2026-03-04T10:00';

const listSessions = (database) => database.read((tx) => tx.orm.select().from(sessions));

afterEach(() => jest.restoreAllMocks());

describe('countdown', () => {
  test('acceptance 4: a pause at 10:00 resumes from 10:00 three minutes later', async () => {
    await renderApp({ now });
    await runFocus(15);
    await pressTimerControl('Pause');
    await suspendApp(3 * MINUTE_MS);
    fireEvent.press(screen.getByRole('button', { name: 'Resume' }));
    await flushUpdates();
    expect(getClock()).toHaveTextContent('10:00');

    await advanceTime(1000);
    expect(getClock()).toHaveTextContent('09:59');
  });

  test('a double tap on Start does not pause', async () => {
    await renderApp({ now });
    fireEvent.press(screen.getByRole('button', { name: 'Start focus' }));
    await flushUpdates();
    fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
    await advanceTime(2000);

    expect(getClock()).toHaveTextContent('24:58');
  });

  test('ticks write nothing', async () => {
    const { database } = await renderApp({ now });
    await pressTimerControl('Start focus');
    const write = jest.spyOn(database, 'write');
    await advanceTime(65_000);

    expect(write).not.toHaveBeenCalled();
  });

  test('ticks do not render the rest of the screen', async () => {
    const renderGoalCard = jest.spyOn(goalCard, 'GoalCard');
    await renderApp({ now });
    await pressTimerControl('Start focus');
    const renderCount = renderGoalCard.mock.calls.length;
    await advanceTime(20_000);

    expect(renderCount).toBeGreaterThan(0);
    expect(renderGoalCard).toHaveBeenCalledTimes(renderCount);
  });

  test('+5 min lengthens the running phase', async () => {
    await renderApp({ now });
    await pressTimerControl('Start focus');
    await pressTimerControl('Add 5 minutes');

    expect(getClock()).toHaveTextContent('29:58');
  });

  test('a screen reader adjusts the focus length on the dial', async () => {
    await renderApp({ now });
    const nativeEvent = { actionName: 'increment' };
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent });
    await flushUpdates();

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '26 minutes' });
  });

  test('the mini timer shows the countdown on another tab', async () => {
    await renderApp({ now });
    await runFocus(5);
    fireEvent.press(screen.getByRole('tab', { name: 'History' }));
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Focus, 20 minutes left' })).toHaveTextContent(
      /20:00/,
    );
  });

  test('a failed write leaves the timer idle and says so', async () => {
    const { services } = await renderApp({ now });
    services.databaseFaults.failWrites = true;
    await pressTimerControl('Start focus');

    expect(screen.getByText(/couldn’t save/i)).toBeOnTheScreen();
    expect(getClock()).toHaveTextContent('25:00');
  });
});

describe('stop', () => {
  test('keeps the timer running until it is confirmed', async () => {
    await renderApp({ now });
    await runFocus(5);
    await pressTimerControl('Stop');
    await pressTimerControl('Keep going');

    expect(getClock()).toHaveTextContent('19:58');
  });

  test('says that a focus under a minute was discarded', async () => {
    await renderApp({ now });
    await pressTimerControl('Start focus');
    await pressTimerControl('Stop');
    await pressTimerControl('Stop focus');

    expect(screen.getByText('Under a minute, so it wasn’t saved')).toBeOnTheScreen();
  });

  test('closes its dialog when the phase completes', async () => {
    await renderApp({ now });
    await runFocus(24);
    await pressTimerControl('Stop');
    await suspendApp(MINUTE_MS);

    expect(screen.queryByText(/Stop this focus|End this break/)).toBeNull();
  });
});

describe('goal', () => {
  test('acceptance 5: two sessions fill a goal of 50 and add a day to the streak', async () => {
    const yesterday = buildSession('2026-03-03T10:00', 50);
    await renderApp({ now, settings: { dailyGoalMin: 50 }, sessions: [yesterday] });
    await runFocus(30);
    expect(screen.getByLabelText('Streak: 1 day')).toBeOnTheScreen();

    await runFocus(25);
    expect(screen.getByText('50 / 50 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();
  });

  test('includes the running session, summing seconds before rounding', async () => {
    await renderApp({ now, sessions: [buildSession('2026-03-04T08:00', 10.5)] });
    await runFocus(2.5);

    expect(screen.getByText('13 / 120 min')).toBeOnTheScreen();
  });

  test('starts again at midnight while the app stays open', async () => {
    await renderApp({ now: '2026-03-04T23:59:58', sessions: [buildSession('2026-03-04T08:00')] });
    await advanceTime(3000);

    expect(screen.getByText('0 / 120 min')).toBeOnTheScreen();
    expect(screen.getByText('Cycle 1')).toBeOnTheScreen();
  });
});

describe('completion', () => {
  test.each([
    [true, 1],
    [false, 0],
  ])('on screen with soundOn %s plays the chime %i times', async (soundOn, playCount) => {
    const { services } = await renderApp({ now, settings: { soundOn } });
    await runFocus(25);

    expect(services.chime.play).toHaveBeenCalledTimes(playCount);
  });

  test('while away is reported in one line, without the chime', async () => {
    const { services } = await renderApp({ now });
    await runFocus(8 * 60);

    expect(screen.getByText(/^25 min focus ended at 10:25/)).toBeOnTheScreen();
    expect(services.chime.play).not.toHaveBeenCalled();
  });

  test('on an earlier day is reported with its date', async () => {
    await renderApp({ now });
    await runFocus(48 * 60);

    expect(screen.getByText('25 min focus ended on Mar 4')).toBeOnTheScreen();
  });

  test('offers a note on the finished focus during the break', async () => {
    const { database } = await renderApp({ now });
    await runFocus(25);
    await pressTimerControl('Add note');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Chapter 3');
    await pressTimerControl('Save note');

    expect(await listSessions(database)).toMatchObject([
      { phase: 'focus', note: 'Chapter 3' },
      { phase: 'break', status: 'running' },
    ]);
  });

  test('is tried again after a failed write', async () => {
    const { services } = await renderApp({ now });
    await runFocus(24);
    services.databaseFaults.failWrites = true;
    await suspendApp(MINUTE_MS);
    services.databaseFaults.failWrites = false;
    await advanceTime(15_000);

    expect(getClock()).toHaveTextContent('04:45');
  });
});

describe('tag', () => {
  const tag = buildTag('Thesis');

  test.each([
    [true, tag.id],
    [false, null],
  ])('of a new session with premium %s', async (premium, expectedTagId) => {
    const { database } = await renderApp({
      now,
      premium,
      tags: [tag],
      settings: { selectedTagId: tag.id },
    });
    await pressTimerControl('Start focus');

    expect(await listSessions(database)).toMatchObject([{ tagId: expectedTagId }]);
  });

  test('chosen just before Start applies although the screen has not rendered it', async () => {
    const { database } = await renderApp({ now, premium: true, tags: [tag] });
    void database.write((tx) => selectTag(tx, tag.id));
    await pressTimerControl('Start focus');

    expect(await listSessions(database)).toMatchObject([{ tagId: tag.id }]);
  });
});

describe('screen', () => {
  test('hides the clock after a few seconds of focus, until a tap', async () => {
    await renderApp({ now, settings: { hideClockOn: true } });
    await pressTimerControl('Start focus');
    await advanceTime(5000);
    expect(screen.queryByTestId('timer-clock')).toBeNull();

    await pressTimerControl('Show the clock and controls');
    expect(getClock()).toBeOnTheScreen();
  });

  test.each([
    [true, true],
    [false, false],
  ])(
    'with keepAwakeOn %s a running phase holds the wake lock: %s',
    async (keepAwakeOn, expected) => {
      const useKeepAwake = jest.spyOn(keepAwake, 'useKeepAwake');
      await renderApp({ now, settings: { keepAwakeOn } });
      await pressTimerControl('Start focus');

      expect(useKeepAwake.mock.calls.length > 0).toBe(expected);
    },
  );
});
