import ChartPie from 'lucide-react-native/icons/chart-pie';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePremium } from '@/features/billing/usePremium';
import { useWindowLayout } from '@/shared/components/useWindowLayout';
import { spacing } from '@/shared/theme';

import type { PeriodStats } from '../hooks/usePeriodStats';
import { useStatsFilter } from '../hooks/useStatsFilter';
import type { RunningFocus } from '../runningFocus';
import { strings } from '../strings';
import { HeatmapCard } from './HeatmapCard';
import { InsightsCard } from './InsightsCard';
import { LockedCard } from './LockedCard';
import { TagBreakdownCard } from './TagBreakdownCard';

/** Two cards share a row of a one-column layout that is at least twice this wide. */
const MIN_CARD_WIDTH = 320;

interface PremiumCardsProps {
  stats: PeriodStats;
  runningFocus: RunningFocus | null;
}

export function PremiumCards({ stats, runningFocus }: PremiumCardsProps): ReactElement {
  const isPremium = usePremium();
  const { isFiltered } = useStatsFilter();
  const { isTwoColumn } = useWindowLayout();
  const { byTag, heatmap, insights } = strings;
  const cards = isPremium
    ? [
        !isFiltered && stats.tagShares.length > 0 && <TagBreakdownCard key="tags" stats={stats} />,
        <HeatmapCard key="heatmap" runningFocus={runningFocus} />,
        <InsightsCard key="insights" runningFocus={runningFocus} />,
      ]
    : [
        <LockedCard key="heatmap" icon={Grid3x3} title={heatmap.name} message={heatmap.locked} />,
        <LockedCard
          key="insights"
          icon={Lightbulb}
          title={insights.title}
          message={insights.locked}
        />,
        <LockedCard key="tags" icon={ChartPie} title={byTag.title} message={byTag.locked} />,
      ];

  return (
    <View style={styles.grid}>
      {cards.map(
        (card) =>
          card && (
            <View key={card.key} style={isTwoColumn ? styles.fullCell : styles.cell}>
              {card}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_CARD_WIDTH },
  fullCell: { width: '100%' },
});
