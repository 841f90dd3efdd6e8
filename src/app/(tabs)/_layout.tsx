import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useOnboardingDone } from '@/features/onboarding/useOnboarding';
import { MiniTimer } from '@/features/timer/MiniTimer';
import { useTimerState } from '@/features/timer/useTimerState';
import { TabBar } from '@/shared/components/TabBar';

export default function TabsLayout(): ReactElement {
  const { phase } = useTimerState().position;
  if (!useOnboardingDone()) return <Redirect href="/onboarding" />;

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar state={state} navigation={navigation} miniTimer={<MiniTimer />} timerTone={phase} />
      )}
    />
  );
}
