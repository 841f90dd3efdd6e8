import { createURL } from 'expo-linking';
import { createLiveActivity } from 'expo-widgets';

import type { LockScreen } from '@/shared/services/lockScreen';
import { PALETTES } from '@/shared/theme/palettes';

import { TimerActivity } from './TimerActivity';

export function createLockScreen(): LockScreen {
  const activities = createLiveActivity('TimerActivity', TimerActivity);
  return {
    async setContent(content) {
      // An activity outlives the process that started it, so the system is asked each time.
      const [activity] = activities.getInstances();
      if (!content) return activity?.end('immediate');

      // The Dynamic Island is always black, so the dark palette serves every theme.
      const props = { content, palette: PALETTES.dark };
      const staleDate = content.status === 'running' ? new Date(content.endsAt) : undefined;
      if (activity) await activity.update(props, staleDate);
      else activities.start(props, createURL('/'), staleDate);
    },
  };
}
