import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useToday } from '@/shared/hooks/useToday';
import { layout, spacing, useTheme } from '@/shared/theme';

import type { PeriodSelection } from '../hooks/usePeriodSelection';
import type { PeriodStats } from '../hooks/usePeriodStats';
import { formatPeriodTitle } from '../labels';
import { strings } from '../strings';

interface PeriodNavigatorProps {
  selection: PeriodSelection;
  /** The title follows these figures, which lag behind `selection` while a period loads. */
  stats: PeriodStats;
}

export function PeriodNavigator({ selection, stats }: PeriodNavigatorProps): ReactElement {
  const { colors } = useTheme();
  const { period, range, firstStart } = stats;
  const { isCurrent } = selection;
  const title = (
    <Text weight="semibold" align="center" style={styles.titleText}>
      {formatPeriodTitle(period, range, useToday())}
    </Text>
  );

  return (
    <View style={styles.navigator}>
      {period !== 'all' && (
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={strings.period.previous(period)}
          disabled={firstStart === null || firstStart >= selection.range.start}
          onPress={selection.showPrevious}
        />
      )}
      {isCurrent ? (
        <View style={styles.title}>{title}</View>
      ) : (
        <Touchable
          accessibilityHint={strings.period.returnHint(period)}
          onPress={() => selection.selectPeriod(period)}
          style={styles.title}
        >
          {title}
          <Undo2 size={14} color={colors.focusAccent} strokeWidth={2.5} />
        </Touchable>
      )}
      {period !== 'all' && (
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={strings.period.next(period)}
          disabled={isCurrent}
          onPress={selection.showNext}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: -spacing.md,
  },
  title: {
    flex: 1,
    minHeight: layout.minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  titleText: { flexShrink: 1 },
});
