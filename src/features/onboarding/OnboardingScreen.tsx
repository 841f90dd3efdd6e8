import { Redirect } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { createStyles, layout, spacing } from '@/shared/theme';

import { CycleFigure } from './figures/CycleFigure';
import { Figure } from './figures/Figure';
import { FocusFigure } from './figures/FocusFigure';
import { StreakFigure } from './figures/StreakFigure';
import { GoalStep } from './GoalStep';
import { PermissionStep } from './PermissionStep';
import { StepDots } from './StepDots';
import { StepLayout } from './StepLayout';
import { strings } from './strings';
import { useFinishOnboarding, useOnboardingDone } from './useOnboarding';

const CARDS = [
  { text: strings.focus, Drawing: FocusFigure },
  { text: strings.rest, Drawing: CycleFigure },
  { text: strings.streak, Drawing: StreakFigure },
];
const PERMISSION_INDEX = CARDS.length;
const GOAL_INDEX = PERMISSION_INDEX + 1;
const SWIPE_DISTANCE = 40;

export function OnboardingScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDone = useOnboardingDone();
  const finishOnboarding = useFinishOnboarding();
  const [stepIndex, setStepIndex] = useState(0);
  const showPreviousStep = (): void => setStepIndex(Math.max(0, stepIndex - 1));
  useBackButton(stepIndex > 0 ? showPreviousStep : undefined);
  if (isDone) return <Redirect href="/" />;

  const card = CARDS[stepIndex];
  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  const swipeGesture = Gesture.Pan()
    .enabled(card !== undefined)
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => (translationX < 0 ? showNextStep() : showPreviousStep()));
  const safeAreaPadding = {
    paddingTop: Math.max(insets.top, spacing.sm),
    paddingBottom: Math.max(insets.bottom, spacing.lg),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.screen}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, safeAreaPadding]}
        >
          <View style={styles.header}>
            <View style={styles.headerStart}>
              {stepIndex > 0 && (
                <IconButton icon={ChevronLeft} label={strings.back} onPress={showPreviousStep} />
              )}
            </View>
            <StepDots index={stepIndex} count={GOAL_INDEX + 1} />
            <View style={styles.headerEnd}>
              <Button label={strings.skip} variant="text" size="small" onPress={finishOnboarding} />
            </View>
          </View>
          {card && (
            <StepLayout
              key={stepIndex}
              title={card.text.title}
              message={card.text.message}
              renderFigure={(size) => (
                <Figure size={size}>
                  <card.Drawing />
                </Figure>
              )}
              footer={<Button label={strings.continue} onPress={showNextStep} />}
            />
          )}
          {stepIndex === PERMISSION_INDEX && <PermissionStep onContinue={showNextStep} />}
          {stepIndex === GOAL_INDEX && <GoalStep onFinish={finishOnboarding} />}
        </ScrollView>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  header: {
    minHeight: layout.minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  headerStart: { flex: 1 },
  headerEnd: { flex: 1, alignItems: 'flex-end' },
}));
