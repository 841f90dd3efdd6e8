import type { ReactElement } from 'react';

import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { DAY_MS, MINUTE_MS } from '@/shared/time';

import { devClock, useDevSettings } from '../devSettings';
import { restartApp } from './restartApp';

const SAMPLE_SESSION_COUNT = 600;
const CLOCK_STEPS = [
  { title: 'Forward 5 minutes', stepMs: 5 * MINUTE_MS },
  { title: 'Forward 24 minutes', stepMs: 24 * MINUTE_MS },
  { title: 'Forward 1 day', stepMs: DAY_MS },
  { title: 'Back 1 day', stepMs: -DAY_MS },
];

export function DeviceSection(): ReactElement {
  const { clockOffsetMs, notificationPermission, failWrites, failDatabaseOpen } = useDevSettings();
  return (
    <>
      <Section title="Device">
        <Row
          title="Seed sample history"
          onPress={() => restartApp({ launchSetup: { history: SAMPLE_SESSION_COUNT } })}
        />
        <SwitchRow
          title="Deny notifications"
          value={notificationPermission === 'denied'}
          onChange={(isOn) => restartApp({ notificationPermission: isOn ? 'denied' : 'granted' })}
        />
        <SwitchRow
          title="Fail writes"
          value={failWrites}
          onChange={(isOn) => useDevSettings.setState({ failWrites: isOn })}
        />
        <SwitchRow
          title="Fail to open the database"
          value={failDatabaseOpen}
          onChange={(isOn) => restartApp({ failDatabaseOpen: isOn })}
        />
      </Section>
      <Section title="Clock" detail={new Date(devClock.now()).toLocaleString()}>
        {CLOCK_STEPS.map(({ title, stepMs }) => (
          <Row
            key={title}
            title={title}
            onPress={() => restartApp({ clockOffsetMs: clockOffsetMs + stepMs })}
          />
        ))}
        <Row title="Use the real time" onPress={() => restartApp({ clockOffsetMs: 0 })} />
      </Section>
    </>
  );
}
