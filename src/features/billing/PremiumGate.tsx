import { router, type Href } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Palette from 'lucide-react-native/icons/palette';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/shared/components/EmptyState';
import { PremiumBadge } from '@/shared/components/PremiumBadge';
import { StackScreen } from '@/shared/components/StackScreen';
import type { IconComponent } from '@/shared/components/types';

import { strings } from './strings';
import { useEntitlement, usePremium } from './usePremium';

const FEATURES = {
  heatmap: { icon: Grid3x3, parentHref: '/stats' },
  insights: { icon: Lightbulb, parentHref: '/stats' },
  tags: { icon: Tags, parentHref: '/settings' },
  export: { icon: FileDown, parentHref: '/settings' },
  themes: { icon: Palette, parentHref: '/settings' },
  sync: { icon: RefreshCw, parentHref: '/settings' },
} satisfies Record<string, { icon: IconComponent; parentHref: Href }>;

type PremiumFeature = keyof typeof FEATURES;

interface PremiumGateProps {
  feature: PremiumFeature;
  children: ReactNode;
}

/** Wraps the screen of a premium route. Its children are not mounted for a free user. */
export function PremiumGate({ feature, children }: PremiumGateProps): ReactNode {
  return usePremium() ? children : <LockedScreen feature={feature} />;
}

function LockedScreen({ feature }: { feature: PremiumFeature }): ReactElement {
  const { icon, parentHref } = FEATURES[feature];
  const { name, title, message } = strings.gate[feature];
  const hasLapsed = useEntitlement().expiresAt !== null;

  return (
    <StackScreen title={name} parentHref={parentHref}>
      <EmptyState
        icon={icon}
        badge={<PremiumBadge />}
        title={title}
        message={hasLapsed ? strings.gate.lapsed : message}
        action={{ label: strings.gate.action, onPress: () => router.navigate('/paywall') }}
      />
    </StackScreen>
  );
}
