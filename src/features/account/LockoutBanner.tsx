import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { Banner } from '@/shared/components/Banner';

import { strings } from './strings';
import type { ActiveLockout } from './useSignIn';

export function LockoutBanner({ cause, remainingSec }: ActiveLockout): ReactElement {
  return (
    <Banner
      tone="error"
      icon={Hourglass}
      title={strings.lockout[cause]}
      message={strings.lockout.message(remainingSec)}
    />
  );
}
