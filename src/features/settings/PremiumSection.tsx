import { router, type Href } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileDown from 'lucide-react-native/icons/file-down';
import Palette from 'lucide-react-native/icons/palette';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';

import { usePremium } from '@/features/billing/usePremium';
import { useSettings } from '@/features/preferences/useSettings';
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
  // After a lapse the Sync screen stays open, to say that the cloud copy is kept.
  const isSyncLocked = !useSettings().syncOn && !isPremium;
  const tagCount = useTags().length;

  const openPaywall = (): void => router.navigate('/paywall');
  const getLinkProps = (href: Href, locked = !isPremium): { locked: boolean; onPress(): void } => ({
    locked,
    onPress: locked ? openPaywall : () => router.navigate(href),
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
      <Row
        icon={RefreshCw}
        title={strings.sync}
        value={syncStatus}
        {...getLinkProps('/sync', isSyncLocked)}
      />
      {isPremium && <Row {...strings.subscription} icon={BadgeCheck} onPress={openPaywall} />}
    </Section>
  );
}
