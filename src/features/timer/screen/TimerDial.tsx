import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useSettings } from '@/features/preferences/useSettings';
import { Text } from '@/shared/components/Text';
import { formatSpokenCountdown } from '@/shared/format/duration';
import { formatTime } from '@/shared/format/time';
import { MINUTE_SEC } from '@/shared/time';

import { ClockDigits } from '../dial/ClockDigits';
import { Dial } from '../dial/Dial';
import { DIAL_MINUTES } from '../dial/dialGeometry';
import { useDialDrag } from '../dial/useDialDrag';
import { getPlannedSec, toDeviceTime } from '../machine/countdown';
import { getPhaseKind, getPhaseMin } from '../machine/phaseSequence';
import type { TimerState } from '../machine/timerState';
import { strings } from '../strings';
import { useRemainingSec } from '../useRemainingSec';
import { useTimerState } from '../useTimerState';
import { CompletionCheck } from './CompletionCheck';
import { ExtendButton } from './ExtendButton';
import { Fade } from './Fade';

interface TimerDialProps {
  size: number;
  isClockHidden: boolean;
}

const CAPTION_HEIGHT = 22;

/** The only part of the Timer screen that renders every second. */
export function TimerDial({ size, isClockHidden }: TimerDialProps): ReactElement {
  const state = useTimerState();
  const settings = useSettings();
  const { session, position } = state;
  const isAdjustable = !session && position.phase === 'focus';
  const { gesture, focusMin, saveFocusMin } = useDialDrag(size, isAdjustable);

  const readyMin = isAdjustable ? focusMin : getPhaseMin(position, settings);
  const remainingSec = useRemainingSec(state) ?? readyMin * MINUTE_SEC;
  const elapsedRatio = session ? 1 - remainingSec / getPlannedSec(session) : 0;
  const caption = getCaption(state);
  const spokenDuration = formatSpokenCountdown(remainingSec);

  const accessibilityProps: ViewProps = isAdjustable
    ? {
        // iOS has no trait for `role: 'slider'`, so VoiceOver could not adjust it.
        accessibilityRole: 'adjustable',
        'aria-label': strings.dial.focusLength,
        'aria-valuetext': spokenDuration,
        accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
        onAccessibilityAction: ({ nativeEvent }) =>
          saveFocusMin(focusMin + (nativeEvent.actionName === 'increment' ? 1 : -1)),
      }
    : {
        accessibilityRole: 'timer',
        'aria-label': [
          strings.phases[getPhaseKind(position, settings)],
          strings.dial.remaining(spokenDuration),
          caption,
        ].join(', '),
      };

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View accessible collapsable={false} {...accessibilityProps}>
          <Dial
            size={size}
            phase={position.phase}
            progress={isAdjustable ? focusMin / DIAL_MINUTES : elapsedRatio}
            hasKnob={isAdjustable}
            isPaused={session?.status === 'paused'}
          >
            <Fade isHidden={isClockHidden} style={styles.face}>
              <CompletionCheck height={CAPTION_HEIGHT} />
              <ClockDigits seconds={remainingSec} dialSize={size} />
              <Text
                variant={size < 260 ? 'footnote' : 'body'}
                weight="medium"
                maxFontSizeMultiplier={1}
                selectable={false}
                style={styles.caption}
              >
                {caption}
              </Text>
            </Fade>
          </Dial>
        </View>
      </GestureDetector>
      {session && (
        <Fade isHidden={isClockHidden} style={[styles.extension, { bottom: size * 0.2 - 6 }]}>
          <ExtendButton session={session} />
        </Fade>
      )}
    </View>
  );
}

function getCaption({ session, position, clockOffsetMs }: TimerState): string {
  if (!session) return position.phase === 'focus' ? strings.dial.dragHint : strings.dial.breakReady;
  if (session.status === 'paused') return strings.dial.paused;
  return strings.dial.endsAt(formatTime(toDeviceTime(session, session.phaseEndsAt, clockOffsetMs)));
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  face: { alignItems: 'center', paddingBottom: 8 },
  caption: { color: 'white', height: CAPTION_HEIGHT },
  extension: { position: 'absolute' },
});
