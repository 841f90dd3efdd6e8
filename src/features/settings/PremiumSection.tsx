import { router, type Href } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileDown from 'lucide-react-native/icons/file-down';
import Palette from 'lucide-react-native/icons/palette';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';

import { usePremium } from '@/features/billing/usePremium';
import { useSyncStatusLabel } from '@/features/sync/useSync';
import { useTags } from '@/features/tags/useTags';
import { IconTile } from '@/shared/components/IconTile';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { formatNumber } from '@/shared/format/number';

import { strings } from './strings';
import { useThemeName } from './useThemeName';

export function PremiumSection(): ReactElement {
  const isPremium = usePremium();
  const themeName = useThemeName();
  const syncStatus = useSyncStatusLabel();
  const tagCount = useTags().length;

  const openPaywall = (): void => router.navigate('/paywall');
  const getLinkProps = (href: Href): { locked: boolean; onPress(): void } => ({
    locked: !isPremium,
    onPress: isPremium ? () => router.navigate(href) : openPaywall,
  });

  return (
    <Section title={strings.sections.premium}>
      {!isPremium && (
        <Row {...strings.upgrade} leading={<IconTile icon={Sparkles} />} onPress={openPaywall} />
      )}
      <Row
        icon={Palette}
        title={strings.theme.title}
        value={strings.theme.names[themeName]}
        {...getLinkProps('/theme')}
      />
      <Row
        icon={Tags}
        title={strings.tags}
        value={formatNumber(tagCount)}
        {...getLinkProps('/tags')}
      />
      <Row icon={FileDown} title={strings.export} {...getLinkProps('/export')} />
      <Row icon={RefreshCw} title={strings.sync} value={syncStatus} {...getLinkProps('/sync')} />
      {isPremium && <Row {...strings.subscription} icon={BadgeCheck} onPress={openPaywall} />}
    </Section>
  );
}
