import type { ReactElement } from 'react';

import { Section } from '@/shared/components/Section';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { SwitchRow } from '@/shared/components/SwitchRow';

import { useDevSettings } from '../devSettings';
import type { ServerFaults } from '../fakeServer/fakeAdapter';
import { restartApp } from './restartApp';

const DELAY_MS = 3000;
const FORCED_STATUSES = [401, 403, 500] as const;
const SERVER_KINDS = [
  { value: 'real', label: 'Real server' },
  { value: 'fake', label: 'Fake server' },
  { value: 'none', label: 'No server' },
] as const;

export function ServerSection(): ReactElement {
  const { serverKind, serverFaults, usesAccountBilling } = useDevSettings();

  function setFaults(changes: Partial<ServerFaults>): void {
    useDevSettings.setState({ serverFaults: { ...serverFaults, ...changes } });
  }

  return (
    <>
      <Section title="Sync server">
        <SwitchRow
          title="Read premium from the account"
          subtitle="As a release build does"
          value={usesAccountBilling}
          onChange={(isOn) => void restartApp({ usesAccountBilling: isOn })}
        />
      </Section>
      <SegmentedControl
        label="Sync server"
        options={SERVER_KINDS}
        value={serverKind}
        onChange={(kind) => void restartApp({ serverKind: kind })}
      />
      {serverKind === 'fake' && (
        <Section footer="The fake server prints its codes to the console. A restart empties it.">
          <SwitchRow
            title={`Delay by ${DELAY_MS} ms`}
            value={serverFaults.delayMs > 0}
            onChange={(isOn) => setFaults({ delayMs: isOn ? DELAY_MS : 0 })}
          />
          <SwitchRow
            title="Offline"
            value={serverFaults.offline}
            onChange={(offline) => setFaults({ offline })}
          />
          {FORCED_STATUSES.map((status) => (
            <SwitchRow
              key={status}
              title={`Answer ${status}`}
              value={serverFaults.forcedStatus === status}
              onChange={(isOn) => setFaults({ forcedStatus: isOn ? status : null })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
