import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Chip } from '@/shared/components/Chip';

import { strings } from './strings';

export function LockedTagChip({ surface }: { surface?: 'background' | 'card' }): ReactElement {
  return (
    <Chip
      {...strings.locked}
      icon={Lock}
      surface={surface}
      onPress={() => router.navigate('/paywall')}
    />
  );
}
