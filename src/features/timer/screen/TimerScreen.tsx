import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTabScreenInsets } from '@/shared/components/useTabScreenInsets';
import { useWindowLayout } from '@/shared/components/useWindowLayout';
import { createStyles, spacing } from '@/shared/theme';

import { strings } from '../strings';
import { Fade } from './Fade';
import { GoalCard } from './GoalCard';
import { KeepAwake } from './KeepAwake';
import { PhaseIndicator } from './PhaseIndicator';
import { TimerControls } from './TimerControls';
import { TimerDial } from './TimerDial';
import { TimerHeader } from './TimerHeader';
import { getTimerLayout } from './timerLayout';
import { TimerNotices } from './TimerNotices';
import { TodaySessions } from './TodaySessions';
import { useHiddenClock } from './useHiddenClock';

export function TimerScreen(): ReactElement {
  const styles = useStyles();
  const insets = useTabScreenInsets({ wide: true, miniTimer: false });
  const { width, height } = useWindowDimensions();
  const { isTwoColumn, isShort } = useWindowLayout();
  const availableHeight = height - insets.paddingTop - insets.paddingBottom;
  const layout = getTimerLayout({ width, height: availableHeight, isTwoColumn, isShort });
  const { isHidden, showClock } = useHiddenClock();

  return (
    <View style={styles.screen} onTouchStart={isHidden ? undefined : showClock}>
      <KeepAwake />
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={insets}>
        <View style={layout.styles.content}>
          <Fade isHidden={isHidden} style={[styles.aboveGlow, layout.styles.header]}>
            <TimerHeader />
          </Fade>
          <Fade isHidden={isHidden} style={[styles.aboveGlow, layout.styles.phase]}>
            <PhaseIndicator isInline={layout.isCompact} />
          </Fade>
          <View style={layout.styles.dial}>
            <TimerDial size={layout.dialSize} isClockHidden={isHidden} />
          </View>
          <Fade isHidden={isHidden} style={layout.styles.controls}>
            <TimerControls />
          </Fade>
          <Fade isHidden={isHidden} style={[styles.cards, layout.styles.cards]}>
            <TimerNotices />
            <GoalCard />
            {layout.showsSessions && <TodaySessions />}
          </Fade>
        </View>
      </ScrollView>
      {isHidden && (
        <Pressable
          role="button"
          aria-label={strings.dial.showClock}
          onPress={showClock}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  aboveGlow: { zIndex: 1 },
  cards: { gap: spacing.sm },
}));
