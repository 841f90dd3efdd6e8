import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Badge } from './Badge';
import { strings } from './strings';

export function PremiumBadge(): ReactElement {
  return <Badge label={strings.premium} tone="focus" icon={Lock} />;
}
