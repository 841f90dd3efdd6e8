import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTabScreenInsets } from '@/shared/components/useTabScreenInsets';
import { useWindowLayout } from '@/shared/components/useWindowLayout';
import { createStyles, spacing } from '@/shared/theme';

import { useNotificationPermission } from '../notifications/useNotificationPermission';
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
  const { isHidden, reveal } = useHiddenClock();
  const permissionControl = useNotificationPermission();

  function offerNotifications(): void {
    const { permission, wasRequested, request } = permissionControl;
    if (permission === 'undetermined' && !wasRequested) request();
  }

  const header = (
    <Fade isHidden={isHidden} style={styles.aboveGlow}>
      <TimerHeader />
    </Fade>
  );
  const phaseIndicator = (
    <Fade isHidden={isHidden} style={[styles.aboveGlow, { marginTop: layout.headerGap }]}>
      <PhaseIndicator isInline={layout.isCompact} />
    </Fade>
  );
  const dial = <TimerDial size={layout.dialSize} isClockHidden={isHidden} />;
  const controls = (
    <Fade isHidden={isHidden} style={styles.controls}>
      <TimerControls onStart={offerNotifications} />
    </Fade>
  );
  const cards = (
    <Fade isHidden={isHidden} style={styles.cards}>
      <TimerNotices {...permissionControl} />
      <GoalCard />
      {layout.showsSessions && <TodaySessions />}
    </Fade>
  );

  return (
    <View style={styles.screen} onTouchStart={isHidden ? undefined : reveal}>
      <KeepAwake />
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={insets}>
        {layout.arrangement === 'stacked' && (
          <>
            {header}
            {phaseIndicator}
            {dial}
            {controls}
            {cards}
          </>
        )}
        {layout.arrangement === 'besideControls' && (
          <View style={styles.columns}>
            <View style={[styles.dialColumn, { height: availableHeight }]}>{dial}</View>
            <View style={styles.column}>
              {header}
              {phaseIndicator}
              {controls}
              {cards}
            </View>
          </View>
        )}
        {layout.arrangement === 'besideSessions' && (
          <View style={styles.columns}>
            <View style={[styles.dialColumn, { minHeight: availableHeight }]}>
              {phaseIndicator}
              {dial}
              {controls}
            </View>
            <View style={[styles.column, { minHeight: availableHeight }]}>
              {header}
              {cards}
            </View>
          </View>
        )}
      </ScrollView>
      {isHidden && (
        <Pressable
          role="button"
          aria-label={strings.dial.showClock}
          onPress={reveal}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  column: { flex: 1, justifyContent: 'center', gap: spacing.sm },
  dialColumn: { flex: 1, justifyContent: 'center' },
  aboveGlow: { zIndex: 1 },
  controls: { marginBottom: spacing.md },
  cards: { gap: spacing.sm },
}));
