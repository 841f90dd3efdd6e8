import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ColorDot } from '@/shared/components/ColorDot';
import { Text } from '@/shared/components/Text';
import { formatPercent } from '@/shared/format/number';
import { mixColors, radius, spacing, useTheme } from '@/shared/theme';

import type { PeriodStats } from '../hooks/usePeriodStats';
import { describeDuration } from '../labels';
import { strings } from '../strings';
import { CardHeader } from './CardHeader';

const COLLAPSED_ROW_COUNT = 6;
/** At the default font size. A row's figures wrap under a name that would get less. */
const MIN_NAME_WIDTH = 100;

export function TagBreakdownCard({ stats }: { stats: PeriodStats }): ReactElement {
  const { colors } = useTheme();
  const flexBasis = MIN_NAME_WIDTH * useWindowDimensions().fontScale;
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = stats.tagShares.map(({ tag, focusSec }) => ({
    key: tag?.id ?? 'untagged',
    name: tag?.name ?? strings.byTag.untagged,
    color: tag?.color ?? mixColors(colors.textSecondary, colors.card, 0.4),
    share: focusSec / stats.totals.focusSec,
    duration: describeDuration(focusSec),
  }));

  return (
    <Card style={styles.card}>
      <CardHeader title={strings.byTag.title} />
      <View style={styles.bar}>
        {rows.map(({ key, color, share }) => (
          <View key={key} style={[styles.segment, { flex: share, backgroundColor: color }]} />
        ))}
      </View>
      {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map((row) => (
        <View
          key={row.key}
          accessible
          aria-label={`${row.name}, ${row.duration.spokenText}, ${formatPercent(row.share)}`}
          style={styles.row}
        >
          <View style={[styles.tag, { flexBasis }]}>
            <ColorDot color={row.color} />
            <Text style={styles.name}>{row.name}</Text>
          </View>
          <View style={styles.figures}>
            <Text weight="semibold">{row.duration.text}</Text>
            <Text variant="footnote" color="textSecondary" align="right" style={styles.share}>
              {formatPercent(row.share)}
            </Text>
          </View>
        </View>
      ))}
      {stats.tagShares.every(({ tag }) => tag === null) && (
        <Text variant="footnote" color="textSecondary">
          {strings.byTag.noTags}
        </Text>
      )}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          size="small"
          label={isExpanded ? strings.byTag.showFewer : strings.byTag.showAll(rows.length)}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 10 },
  bar: { height: 10, flexDirection: 'row', gap: 2, marginBottom: 2 },
  segment: { minWidth: 2, borderRadius: radius.capsule },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  tag: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1, minWidth: 0 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  share: { minWidth: 36 },
  toggle: { marginVertical: -spacing.sm },
});
