import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { isApiError } from '@/shared/api/apiError';
import { Banner } from '@/shared/components/Banner';
import type { Action } from '@/shared/components/types';

import { describeRequestError } from './describeRequestError';

interface RequestErrorBannerProps {
  error: Error;
  action?: Action;
}

export function RequestErrorBanner({ error, action }: RequestErrorBannerProps): ReactElement {
  const icon = isApiError(error, 'unreachable') ? WifiOff : CircleAlert;
  return <Banner tone="error" icon={icon} message={describeRequestError(error)} action={action} />;
}
