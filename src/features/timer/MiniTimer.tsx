import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useSettings } from '@/features/preferences/useSettings';
import { resolveTag } from '@/features/tags/tagLookup';
import { useTagLookup } from '@/features/tags/useTags';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatClock, formatSpokenCountdown } from '@/shared/format/duration';
import { applyOpacity, createStyles, radius, spacing, useTheme, type Theme } from '@/shared/theme';
import { THEMES } from '@/shared/theme/themes';

import { getRingPath } from './dial/dialGeometry';
import { getPlannedSec } from './machine/countdown';
import { getPhaseKind } from './machine/phaseSequence';
import { strings } from './strings';
import { useRemainingSec } from './useRemainingSec';
import { useTimerState } from './useTimerState';

const RING_SIZE = 32;
const RING_STROKE = 4;
const RING_RADIUS = (RING_SIZE - RING_STROKE) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** The active phase, shown above the tab bar on the other tabs. */
export function MiniTimer(): ReactElement | null {
  const styles = useStyles();
  const { tones, colors } = getCapsuleTheme(useTheme());
  const state = useTimerState();
  const settings = useSettings();
  const tagLookup = useTagLookup();
  const remainingSec = useRemainingSec(state);
  const { session } = state;
  if (!session || remainingSec === null) return null;

  const isPaused = session.status === 'paused';
  const tag = session.phase === 'focus' ? resolveTag(tagLookup, session.tagId) : null;
  const title = [
    strings.phases[getPhaseKind(session, settings)],
    isPaused ? strings.dial.paused : tag?.name,
  ]
    .filter(Boolean)
    .join(' · ');
  const spokenDuration = formatSpokenCountdown(remainingSec);
  const elapsedLength = RING_LENGTH * (1 - remainingSec / getPlannedSec(session));
  const center = RING_SIZE / 2;

  return (
    <Touchable
      aria-label={`${title}, ${strings.dial.remaining(spokenDuration)}`}
      accessibilityHint={strings.miniTimer.hint}
      onPress={() => router.navigate('/')}
      style={styles.capsule}
    >
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} fill="none" strokeWidth={RING_STROKE}>
          <Circle cx={center} cy={center} r={RING_RADIUS} stroke={applyOpacity(colors.text, 0.2)} />
          <Path
            d={getRingPath(center, RING_RADIUS)}
            stroke={tones[session.phase].color}
            strokeLinecap="round"
            strokeDasharray={[elapsedLength, RING_LENGTH]}
          />
        </Svg>
        {isPaused && (
          <View style={styles.pauseIcon}>
            <Pause size={11} color={colors.text} fill={colors.text} />
          </View>
        )}
      </View>
      <Text
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={[styles.text, styles.title]}
      >
        {title}
      </Text>
      <Text variant="headline" tabular maxFontSizeMultiplier={1.5} style={styles.text}>
        {formatClock(remainingSec)}
      </Text>
    </Touchable>
  );
}

/** The capsule is dark in every theme, so a light theme uses the dark one's accents. */
function getCapsuleTheme(theme: Theme): Theme {
  return theme.isDark ? theme : THEMES.dark;
}

const useStyles = createStyles((theme) => ({
  capsule: {
    height: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xl,
    borderRadius: radius.capsule,
    backgroundColor: theme.isDark ? theme.colors.inputBackground : theme.colors.text,
    boxShadow: theme.shadows.floating,
  },
  ring: { alignItems: 'center', justifyContent: 'center' },
  pauseIcon: { position: 'absolute' },
  text: { color: getCapsuleTheme(theme).colors.text },
  title: { flex: 1 },
}));
