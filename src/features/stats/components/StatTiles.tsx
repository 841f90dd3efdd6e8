import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import type { IconComponent } from '@/shared/components/types';
import { formatNumber } from '@/shared/format/number';
import { iconSize, spacing, useTheme } from '@/shared/theme';

import { useStatsFilter } from '../hooks/useStatsFilter';
import { formatCompletionRate } from '../labels';
import type { Streaks } from '../rules/streaks';
import type { FocusTotals } from '../rules/totals';
import { strings } from '../strings';

/** At the default font size. Tiles wrap onto more rows as the text grows. */
const MIN_TILE_WIDTH = 84;

interface StatTilesProps {
  totals: FocusTotals;
  /** Undefined while they load. */
  streaks: Streaks | undefined;
}

export function StatTiles({ totals, streaks }: StatTilesProps): ReactElement {
  const { isFiltered } = useStatsFilter();
  const text = strings.tiles;
  const rate = formatCompletionRate(totals);
  const describeStreak = (
    name: string,
    days?: number,
  ): Pick<TileProps, 'value' | 'spokenText'> => ({
    value: days === undefined ? '…' : formatNumber(days),
    spokenText: `${name}: ${days === undefined ? text.loading : strings.metrics.days(days)}`,
  });

  return (
    <View style={styles.section}>
      <View style={styles.tiles}>
        <Tile
          icon={CircleCheck}
          label={text.completion}
          value={rate}
          spokenText={`${text.completionLabel}: ${totals.finishedCount > 0 ? rate : text.noCompletion}`}
        />
        <Tile
          icon={Flame}
          label={text.currentStreak}
          {...describeStreak(text.currentStreakLabel, streaks?.current)}
        />
        <Tile
          icon={Trophy}
          label={text.bestStreak}
          {...describeStreak(text.bestStreak, streaks?.best)}
        />
      </View>
      {isFiltered && (
        <Text variant="footnote" color="textSecondary" style={styles.note}>
          {text.filterNote}
        </Text>
      )}
    </View>
  );
}

interface TileProps {
  icon: IconComponent;
  label: string;
  value: string;
  spokenText: string;
}

function Tile({ icon: Icon, label, value, spokenText }: TileProps): ReactElement {
  const { colors } = useTheme();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card accessible aria-label={spokenText} style={[styles.tile, { flexBasis }]}>
      <Icon size={iconSize.md - 2} color={colors.focusAccent} />
      <Text variant="title" style={styles.value}>
        {value}
      </Text>
      <Text variant="footnote" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  value: { marginTop: spacing.xs },
  note: { paddingHorizontal: spacing.xs },
});
