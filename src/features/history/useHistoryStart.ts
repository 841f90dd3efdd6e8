import { usePremium } from '@/features/billing/usePremium';
import { useToday } from '@/shared/hooks/useToday';

import { getHistoryStart } from './historyLimit';

export function useHistoryStart(): number {
  return getHistoryStart(usePremium(), useToday());
}
