import { FakeNotifier } from '@test/fakeNotifier';
import { createTimerDriver } from '@test/timerDriver';

import { strings } from '../strings';
import { reconcileSchedule } from './notificationSchedule';

async function startTimer(settings) {
  const timer = await createTimerDriver(settings);
  await timer.press('start');
  return timer;
}

async function listTimes(timer) {
  const schedule = await timer.readSchedule();
  return schedule.map(
    ({ kind, fireAt }) => `${kind} ${new Date(fireAt).toISOString().slice(11, 16)}`,
  );
}

describe('buildSchedule', () => {
  test('covers the focus, the break and their warnings', async () => {
    const timer = await startTimer({ warningOn: true });

    expect(await listTimes(timer)).toEqual([
      'warning 10:23',
      'completion 10:25',
      'warning 10:28',
      'completion 10:30',
    ]);
  });

  test('leaves out a warning whose lead time is the whole phase', async () => {
    const timer = await startTimer({ warningOn: true, warningLeadMin: 5 });

    expect(await listTimes(timer)).toEqual([
      'warning 10:20',
      'completion 10:25',
      'completion 10:30',
    ]);
  });

  test('fits the longest automatic set within the 64 that iOS allows', async () => {
    const settings = { autoStartFocus: true, longBreakOn: true, longBreakInterval: 8 };
    const timer = await startTimer({ ...settings, warningOn: true });

    expect(await timer.readSchedule()).toHaveLength(32);
  });

  test.each(['pause', 'stop'])('is empty after %s', async (control) => {
    const timer = await startTimer();
    await timer.press(control);

    expect(await timer.readSchedule()).toEqual([]);
  });

  test('holds only the break after a skip', async () => {
    const timer = await startTimer();
    await timer.advanceMinutes(2);
    await timer.press('skip');

    expect(await listTimes(timer)).toEqual(['completion 10:07']);
  });

  test('offers to start the next phase only when it does not start by itself', async () => {
    const timer = await startTimer();

    expect((await timer.readSchedule()).map(({ action }) => action)).toEqual([null, 'startFocus']);
  });

  test('offers no extension on the warning of a 60-minute phase', async () => {
    const timer = await startTimer({ warningOn: true, focusMin: 60 });

    expect((await timer.readSchedule())[0]).toMatchObject({ kind: 'warning', action: null });
  });

  test('is silent when the sound is off', async () => {
    const timer = await startTimer({ soundOn: false });

    expect(await timer.readSchedule()).toMatchObject([{ soundOn: false }, { soundOn: false }]);
  });

  test('picks from 20 different messages', () => {
    expect(new Set(strings.notifications.messages).size).toBe(20);
  });
});

describe('reconcileSchedule', () => {
  async function startScheduledTimer() {
    const timer = await startTimer();
    const notifier = new FakeNotifier();
    jest.spyOn(Date, 'now').mockImplementation(timer.clock.now);
    const reconcileNotifications = async () =>
      reconcileSchedule(notifier, await timer.readSchedule(), timer.clock.now());
    await reconcileNotifications();
    return { timer, notifier, reconcileNotifications };
  }
  afterEach(() => jest.restoreAllMocks());

  test('does not schedule the break again when it starts', async () => {
    const { timer, notifier, reconcileNotifications } = await startScheduledTimer();
    await timer.advanceMinutes(25);
    await reconcileNotifications();

    expect(notifier.scheduleCalls).toHaveLength(2);
  });

  test('does not cancel a due notification that the system has yet to deliver', async () => {
    const { timer, notifier, reconcileNotifications } = await startScheduledTimer();
    const pendingIds = await notifier.listScheduledIds();
    jest.spyOn(notifier, 'listScheduledIds').mockResolvedValue(pendingIds);
    jest.spyOn(notifier, 'cancel');
    await timer.advanceMinutes(25);
    await reconcileNotifications();

    expect(notifier.cancel).not.toHaveBeenCalled();
  });

  test('cancels the notification of a phase paused in its last second', async () => {
    const { timer, notifier, reconcileNotifications } = await startScheduledTimer();
    timer.clock.advance(25 * 60_000 - 500);
    await timer.press('pause');
    await reconcileNotifications();

    expect(notifier.scheduled).toEqual([]);
  });
});
