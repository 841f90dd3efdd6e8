import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { LockScreenContent } from '@/shared/services/lockScreen';
import type { Palette } from '@/shared/theme/palettes';

interface TimerActivityProps {
  content: LockScreenContent;
  palette: Palette;
}

/**
 * The Live Activity's layouts. The `widget` directive compiles this function to a string that the
 * widget extension evaluates, so it can use only its arguments and the names of `@expo/ui`.
 */
export function TimerActivity(
  props: TimerActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { content, palette } = props;
  const accent = content.phase === 'focus' ? palette.focusAccent : palette.breakAccent;
  // The system renders once more at `staleDate`, which is the end of the phase.
  const isFinished = content.status === 'running' && environment.isStale === true;
  const text = isFinished ? content.finished : content;
  const countdown =
    content.status === 'running' && !isFinished
      ? { lower: new Date(content.startsAt), upper: new Date(content.endsAt) }
      : undefined;

  function renderIcon(size: number): ReactElement {
    const phaseSymbol = content.phase === 'focus' ? 'timer' : 'cup.and.saucer.fill';
    const activeSymbol = content.status === 'paused' ? 'pause.fill' : phaseSymbol;
    const systemName = isFinished ? 'checkmark.circle.fill' : activeSymbol;
    return <Image systemName={systemName} size={size} color={accent} />;
  }

  function renderClock(size: number): ReactElement | null {
    if (isFinished) return null;
    const modifiers = [
      font({ size, weight: size > 20 ? 'light' : 'semibold' }),
      monospacedDigit(),
      foregroundStyle(accent),
      multilineTextAlignment('trailing'),
      lineLimit(1),
      minimumScaleFactor(0.6),
      // A timer text takes all the width that it is offered.
      frame({ width: size * 3.1, alignment: 'trailing' }),
    ];
    if (content.status === 'paused') {
      return <Text modifiers={modifiers}>{content.remainingLabel}</Text>;
    }
    return <Text timerInterval={countdown} countsDown modifiers={modifiers} />;
  }

  const remainingRatio = content.status === 'paused' ? content.remainingRatio : 0;
  const progress = (
    <ProgressView
      timerInterval={countdown}
      value={countdown ? undefined : remainingRatio}
      modifiers={[tint(accent), labelsHidden()]}
    />
  );
  const labels = (
    <VStack alignment="leading" spacing={2}>
      <Text modifiers={[font({ size: 17, weight: 'bold' }), foregroundStyle(palette.text)]}>
        {text.title}
      </Text>
      <Text modifiers={[font({ size: 13 }), foregroundStyle(palette.textSecondary)]}>
        {text.detail}
      </Text>
    </VStack>
  );

  return {
    banner: (
      <VStack spacing={12} modifiers={[padding({ all: 16 }), activityBackgroundTint(palette.card)]}>
        <HStack spacing={12}>
          {renderIcon(26)}
          {labels}
          <Spacer />
          {renderClock(38)}
        </HStack>
        {progress}
      </VStack>
    ),
    compactLeading: renderIcon(16),
    compactTrailing: renderClock(14),
    minimal: renderIcon(16),
    expandedLeading: renderIcon(30),
    expandedTrailing: renderClock(30),
    expandedBottom: (
      <VStack alignment="leading" spacing={10} modifiers={[padding({ horizontal: 8 })]}>
        {labels}
        {progress}
      </VStack>
    ),
  };
}
