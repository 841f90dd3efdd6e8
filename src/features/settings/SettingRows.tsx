import type { ReactElement } from 'react';

import { SETTING_LIMITS } from '@/features/preferences/settings';
import { useSettings, useUpdateSettings } from '@/features/preferences/useSettings';
import { StepperRow } from '@/shared/components/StepperRow';
import { SwitchRow } from '@/shared/components/SwitchRow';
import type { IconComponent } from '@/shared/components/types';

import { strings } from './strings';

interface SettingStepperProps {
  name: keyof typeof strings.steppers;
  icon: IconComponent;
  step?: number;
  unit?: 'minutes' | 'sessions';
}

export function SettingStepper({
  name,
  icon,
  step,
  unit = 'minutes',
}: SettingStepperProps): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const limit = SETTING_LIMITS[name];
  return (
    <StepperRow
      {...limit}
      icon={icon}
      title={strings.steppers[name]}
      value={settings[name]}
      step={step}
      unit={unit === 'minutes' ? strings.minuteUnit : undefined}
      clampHint={unit === 'minutes' ? strings.minuteRange(limit) : strings.sessionRange(limit)}
      onChange={(value) => updateSettings({ [name]: value })}
    />
  );
}

interface SettingSwitchProps {
  name: keyof typeof strings.switches;
  icon: IconComponent;
  subtitle?: string;
}

export function SettingSwitch({ name, icon, subtitle }: SettingSwitchProps): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      icon={icon}
      title={strings.switches[name]}
      subtitle={subtitle}
      value={settings[name]}
      onChange={(value) => updateSettings({ [name]: value })}
    />
  );
}
