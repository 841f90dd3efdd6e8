import type { ReactElement } from 'react';

import { Badge } from '@/shared/components/Badge';

import type { Session } from './session';
import { strings } from './strings';

/** `status` is that of a finished session. */
export function StatusBadge({ status }: Pick<Session, 'status'>): ReactElement {
  return status === 'completed' ? (
    <Badge label={strings.completed} tone="break" />
  ) : (
    <Badge label={strings.abandoned} />
  );
}
