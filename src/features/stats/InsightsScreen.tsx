import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';

import { Columns } from '@/shared/components/Columns';
import { ErrorState } from '@/shared/components/ErrorState';
import { LoadingState } from '@/shared/components/LoadingState';
import { spacing } from '@/shared/theme';

import { FilteredScreen } from './components/FilteredScreen';
import { HourlyCompletionCard } from './components/HourlyCompletionCard';
import { NoFocusState } from './components/NoFocusState';
import { RecommendationList } from './components/RecommendationList';
import { TrendCard } from './components/TrendCard';
import { useInsights } from './hooks/useInsights';
import type { RunningFocus } from './runningFocus';
import { strings } from './strings';

export function InsightsScreen({
  runningFocus,
}: {
  runningFocus: RunningFocus | null;
}): ReactElement {
  const { data: insights, isError, retry } = useInsights(runningFocus);

  function renderContent(): ReactElement {
    if (isError) return <ErrorState onRetry={retry} />;
    if (!insights) return <LoadingState />;
    if (insights.weeks.every((week) => week.sessionCount === 0)) {
      return <NoFocusState icon={Lightbulb} {...strings.insights.empty} />;
    }
    return (
      <>
        <RecommendationList recommendations={insights.recommendations} />
        <Columns
          gap={spacing.md}
          start={<TrendCard {...insights} />}
          end={<HourlyCompletionCard {...insights} />}
        />
      </>
    );
  }

  return <FilteredScreen title={strings.insights.title}>{renderContent()}</FilteredScreen>;
}
