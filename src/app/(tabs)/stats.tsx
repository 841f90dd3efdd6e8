import type { ReactElement } from 'react';

import { StatsScreen } from '@/features/stats/StatsScreen';
import { useRunningFocus } from '@/features/timer/useRunningFocus';

export default function StatsRoute(): ReactElement {
  return <StatsScreen runningFocus={useRunningFocus()} />;
}
