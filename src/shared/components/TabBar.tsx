import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { playHaptic } from '@/shared/haptics';
import {
  applyOpacity,
  createStyles,
  iconSize,
  layout,
  radius,
  spacing,
  useTheme,
} from '@/shared/theme';

import { strings } from './strings';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { setMiniTimerHeight, useTabBarMetrics } from './useTabBarMetrics';
import { useWindowLayout } from './useWindowLayout';

const TABS = [
  { name: 'index', Icon: Timer },
  { name: 'stats', Icon: ChartColumn },
  { name: 'history', Icon: History },
  { name: 'settings', Icon: Settings },
] as const;

/** iOS has no trait for `tablist`: VoiceOver announces tabs only inside a `tabbar`. */
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

interface TabBarProps extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  /** Rendered above the bar on every tab except Timer. */
  miniTimer?: ReactNode;
  /** The accent of the selected Timer tab. */
  timerTone?: 'focus' | 'break';
}

export function TabBar({
  state,
  navigation,
  miniTimer,
  timerTone = 'focus',
}: TabBarProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { isShort, sidePadding } = useWindowLayout();
  const { barHeight, bottomMargin } = useTabBarMetrics();
  const selectedName = state.routes[state.index]?.name;
  const isTimerSelected = selectedName === 'index';
  const accent = tones[isTimerSelected ? timerTone : 'focus'];

  function selectTab(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name === selectedName) return;
    playHaptic('selection');
    navigation.navigate(name);
  }

  return (
    <View
      style={[styles.container, { paddingBottom: bottomMargin, paddingHorizontal: sidePadding }]}
    >
      <LinearGradient
        colors={[applyOpacity(colors.background, 0), colors.background]}
        locations={[0, 0.7]}
        style={styles.fade}
      />
      <View
        onLayout={({ nativeEvent }) => setMiniTimerHeight(nativeEvent.layout.height)}
        style={styles.miniTimer}
      >
        {!isTimerSelected && miniTimer}
      </View>
      <View
        collapsable={false}
        accessibilityRole={TAB_LIST_ROLE}
        style={[styles.bar, { height: barHeight }]}
      >
        {TABS.map(({ name, Icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? accent.color : colors.textSecondary;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={strings.tabs[name]}
              aria-selected={isSelected}
              onPress={() => selectTab(name)}
              style={[
                styles.tab,
                isShort && styles.shortTab,
                isSelected && { backgroundColor: accent.tint },
              ]}
            >
              <Icon size={iconSize.md} color={color} />
              <Text
                variant="caption"
                weight="semibold"
                numberOfLines={1}
                maxFontSizeMultiplier={1.25}
                style={{ color }}
              >
                {strings.tabs[name]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  miniTimer: { width: '100%', maxWidth: layout.tabBarWidth },
  bar: {
    width: '100%',
    maxWidth: layout.tabBarWidth,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.capsule,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${applyOpacity(colors.text, 0.06)}, ${shadows.floating}`,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.capsule,
  },
  shortTab: { flexDirection: 'row', gap: spacing.sm },
}));
