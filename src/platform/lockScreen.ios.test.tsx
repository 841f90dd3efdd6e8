import * as swiftUi from '@expo/ui/swift-ui';
import * as swiftUiModifiers from '@expo/ui/swift-ui/modifiers';
import { render, screen } from '@testing-library/react-native';
import { createLiveActivity } from 'expo-widgets';
import { jsx, jsxs } from 'react/jsx-runtime';

import { PAUSED_CONTENT, RUNNING_CONTENT } from '@test/lockScreenContent';

import { createLockScreen } from './lockScreen';

jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));

const REGIONS_WITH_CLOCK = ['banner', 'compactTrailing', 'expandedTrailing'];

let activities;

beforeEach(() => {
  activities = [];
  createLiveActivity.mockImplementation((_name, layoutSource) => ({
    getInstances: () => activities,
    start(props, url, staleDate) {
      const activity = { layoutSource, props, url, staleDate };
      activity.update = async (props, staleDate) => Object.assign(activity, { props, staleDate });
      activity.end = async () => activities.splice(activities.indexOf(activity), 1);
      activities.push(activity);
    },
  }));
});

/** Evaluates the layout as the widget extension does: from its source, with props from JSON. */
async function renderRegion(content, region, environment = {}) {
  await createLockScreen().setContent(content);
  const [{ layoutSource, props }] = activities;
  const scope = { ...swiftUi, ...swiftUiModifiers, _jsx: jsx, _jsxs: jsxs };
  const layout = new Function(...Object.keys(scope), `return ${layoutSource}`)(
    ...Object.values(scope),
  );
  const regions = layout(JSON.parse(JSON.stringify(props)), environment);
  render(<swiftUi.VStack>{regions[region]}</swiftUi.VStack>);
  return screen.UNSAFE_root.findAll((node) => node.type === swiftUi.Text).map(({ props }) => props);
}

test('the activity becomes stale when the phase ends', async () => {
  await createLockScreen().setContent(RUNNING_CONTENT);

  expect(activities).toMatchObject([{ staleDate: new Date(RUNNING_CONTENT.endsAt) }]);
});

test('the activity links to the Timer', async () => {
  await createLockScreen().setContent(RUNNING_CONTENT);

  expect(activities[0].url).toBe('yourscheme:///');
});

test('after a restart the existing activity is updated, not doubled', async () => {
  await createLockScreen().setContent(RUNNING_CONTENT);

  await createLockScreen().setContent(PAUSED_CONTENT);

  expect(activities).toMatchObject([{ props: { content: PAUSED_CONTENT }, staleDate: undefined }]);
});

test('no content ends the activity', async () => {
  await createLockScreen().setContent(RUNNING_CONTENT);

  await createLockScreen().setContent(null);

  expect(activities).toEqual([]);
});

test.each(REGIONS_WITH_CLOCK)('%s counts down to the end of a running phase', async (region) => {
  const texts = await renderRegion(RUNNING_CONTENT, region);

  expect(texts.at(-1)).toMatchObject({
    countsDown: true,
    timerInterval: { upper: new Date(RUNNING_CONTENT.endsAt) },
  });
});

test.each(REGIONS_WITH_CLOCK)('%s shows a still clock while paused', async (region) => {
  const texts = await renderRegion(PAUSED_CONTENT, region);

  expect(texts.at(-1).children).toBe('10:00');
});

test.each(REGIONS_WITH_CLOCK)('%s has no countdown once the phase has ended', async (region) => {
  const texts = await renderRegion(RUNNING_CONTENT, region, { isStale: true });

  expect(texts.filter(({ timerInterval }) => timerInterval)).toEqual([]);
});

test.each(['banner', 'expandedBottom'])(
  '%s says that an ended phase is complete',
  async (region) => {
    const texts = await renderRegion(RUNNING_CONTENT, region, { isStale: true });

    expect(texts.map(({ children }) => children)).toEqual([
      'Focus complete',
      'Break from 10:25 to 10:30',
    ]);
  },
);
