import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { usePremium } from './usePremium';

export type PremiumFeature = 'heatmap' | 'insights' | 'tags' | 'export' | 'themes' | 'sync';

interface PremiumGateProps {
  feature: PremiumFeature;
  children: ReactNode;
}

/** Wraps the screen of a premium route. Its children are not mounted for a free user. */
export function PremiumGate({ children }: PremiumGateProps): ReactNode {
  return usePremium() ? children : <Redirect href="/" />;
}
