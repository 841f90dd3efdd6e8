import Scissors from 'lucide-react-native/icons/scissors';
import Target from 'lucide-react-native/icons/target';
import TrendingDown from 'lucide-react-native/icons/trending-down';

import type { IconComponent } from '@/shared/components/types';

import type { Recommendation } from '../rules/insights';

export const RECOMMENDATION_ICONS: Record<Recommendation['kind'], IconComponent> = {
  bestHour: Target,
  droppingTrend: TrendingDown,
  shorterSessions: Scissors,
};
