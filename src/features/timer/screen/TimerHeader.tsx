import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useStreaks } from '@/features/stats/hooks/useStreaks';
import { TagPickerChip } from '@/features/tags/TagPickerChip';
import { Chip } from '@/shared/components/Chip';
import { useDatabaseMutation } from '@/shared/database/useDatabase';
import { formatNumber } from '@/shared/format/number';
import { layout, spacing } from '@/shared/theme';

import { useNextTagId } from '../nextTag';
import { strings } from '../strings';
import { selectTag } from '../timerRepository';
import { useRunningFocus } from '../useRunningFocus';
import { useTimerState } from '../useTimerState';

/** With larger text, the word "days" would crowd out the tag's name. */
const MAX_FONT_SCALE_WITH_UNIT = 1.4;

export function TimerHeader(): ReactElement {
  const { session } = useTimerState();
  const nextTagId = useNextTagId();
  const { mutate: saveTag } = useDatabaseMutation(selectTag);

  return (
    <View style={styles.header}>
      <TagPickerChip tagId={session ? session.tagId : nextTagId} onChange={saveTag} />
      <StreakChip />
    </View>
  );
}

function StreakChip(): ReactElement | null {
  const streaks = useStreaks(useRunningFocus());
  const showsUnit = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_UNIT;
  if (!streaks) return null;
  return (
    <View>
      <Chip
        icon={Flame}
        label={showsUnit ? strings.streak(streaks.current) : formatNumber(streaks.current)}
        accessibilityLabel={strings.streakLabel(streaks.current)}
        onPress={() => router.navigate('/stats')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: layout.minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
