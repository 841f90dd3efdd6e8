import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { useState, type ReactElement } from 'react';

import { Chip } from '@/shared/components/Chip';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { LoadingState } from '@/shared/components/LoadingState';
import { OptionSheet } from '@/shared/components/OptionSheet';

import { FilteredScreen } from './components/FilteredScreen';
import { HeatmapDetail } from './components/HeatmapDetail';
import { NoFocusState } from './components/NoFocusState';
import { useHeatmap } from './hooks/useHeatmap';
import { HEATMAP_SPANS, type HeatmapSpan } from './rules/heatmap';
import type { RunningFocus } from './runningFocus';
import { strings } from './strings';

const SPAN_OPTIONS = HEATMAP_SPANS.map((value) => ({ value, label: strings.heatmap.spans[value] }));

export function HeatmapScreen({
  runningFocus,
}: {
  runningFocus: RunningFocus | null;
}): ReactElement {
  const [span, setSpan] = useState<HeatmapSpan>('all');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: heatmap, isError, retry } = useHeatmap(span, runningFocus);
  const text = strings.heatmap;

  function renderContent(): ReactElement {
    if (isError) return <ErrorState onRetry={retry} />;
    if (!heatmap) return <LoadingState />;
    const { cells, peakIndex } = heatmap;
    if (peakIndex !== null) return <HeatmapDetail cells={cells} peakIndex={peakIndex} />;
    if (span === 'all') return <NoFocusState icon={Grid3x3} {...text.empty} />;
    const action = { label: text.showAllTime, onPress: () => setSpan('all') };
    return <EmptyState icon={CalendarRange} {...text.emptySpan} action={action} />;
  }

  return (
    <FilteredScreen
      title={text.title}
      extraFilter={
        <Chip
          label={text.spans[span]}
          accessibilityLabel={text.spanLabel(text.spans[span])}
          trailingIcon={ChevronDown}
          onPress={() => setIsSheetVisible(true)}
        />
      }
    >
      {renderContent()}
      <OptionSheet<HeatmapSpan>
        visible={isSheetVisible}
        title={text.spanTitle}
        options={SPAN_OPTIONS}
        value={span}
        onSelect={setSpan}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </FilteredScreen>
  );
}
