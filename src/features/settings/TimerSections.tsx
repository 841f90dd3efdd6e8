import Armchair from 'lucide-react-native/icons/armchair';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Coffee from 'lucide-react-native/icons/coffee';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import Repeat from 'lucide-react-native/icons/repeat';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { useSettings } from '@/features/preferences/useSettings';
import { getSetSize } from '@/features/timer/machine/phaseSequence';
import { Section } from '@/shared/components/Section';

import { SettingStepper, SettingSwitch } from './SettingRows';
import { strings } from './strings';

export function TimerSections(): ReactElement {
  const settings = useSettings();

  return (
    <>
      <Section title={strings.sections.timer}>
        <SettingStepper name="focusMin" icon={Timer} step={5} />
        <SettingStepper name="breakMin" icon={Coffee} />
        <SettingStepper name="dailyGoalMin" icon={Target} step={5} />
      </Section>
      <Section title={strings.sections.cycle}>
        <SettingSwitch name="autoAdvance" icon={Repeat} />
        <SettingSwitch
          name="autoStartFocus"
          icon={FastForward}
          subtitle={strings.autoStartHint(getSetSize(settings))}
        />
        <SettingSwitch name="longBreakOn" icon={Armchair} subtitle={strings.longBreakHint} />
        {settings.longBreakOn && <SettingStepper name="longBreakMin" icon={Hourglass} step={5} />}
        {settings.longBreakOn && (
          <SettingStepper name="longBreakInterval" icon={Layers} unit="sessions" />
        )}
      </Section>
      <Section title={strings.sections.alerts}>
        <SettingSwitch name="soundOn" icon={Volume2} />
        <SettingSwitch name="warningOn" icon={BellRing} />
        {settings.warningOn && <SettingStepper name="warningLeadMin" icon={Hourglass} />}
        <SettingSwitch name="hapticsOn" icon={Vibrate} />
      </Section>
      <Section title={strings.sections.display}>
        <SettingSwitch name="lockScreenOn" icon={Smartphone} />
        <SettingSwitch name="keepAwakeOn" icon={Sun} />
        <SettingSwitch name="hideClockOn" icon={EyeOff} subtitle={strings.hideClockHint} />
      </Section>
    </>
  );
}
