import { useState, type ReactElement } from 'react';

import { updateSettings } from '@/features/preferences/settingsRepository';
import { useSettings } from '@/features/preferences/useSettings';
import { Button } from '@/shared/components/Button';
import { useDatabaseMutation } from '@/shared/database/useDatabase';

import { GoalPicker } from './GoalPicker';
import { StepLayout } from './StepLayout';
import { strings } from './strings';

export function GoalStep({ onFinish }: { onFinish(): void }): ReactElement {
  const [goalMin, setGoalMin] = useState(useSettings().dailyGoalMin);
  const saveSettings = useDatabaseMutation(updateSettings);

  return (
    <StepLayout
      title={strings.goal.title}
      message={strings.goal.message}
      renderFigure={() => <GoalPicker goalMin={goalMin} onChange={setGoalMin} />}
      footer={
        <Button
          label={strings.goal.finish}
          onPress={() => saveSettings.mutateAsync({ dailyGoalMin: goalMin }).then(onFinish)}
        />
      }
    />
  );
}
