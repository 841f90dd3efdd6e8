import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { useWeekStart } from '@/features/preferences/useSettings';
import { TagFilterChip } from '@/features/tags/TagFilterChip';
import { useTagFilter } from '@/features/tags/useTagFilter';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { StackScreen } from '@/shared/components/StackScreen';
import { sessions, tags } from '@/shared/database/schema';
import { useDatabaseQuery } from '@/shared/database/useDatabase';
import { useToday } from '@/shared/hooks/useToday';
import type { TimeRange } from '@/shared/time';

import type { ExportFormat } from './buildExportFile';
import { ExportNotice } from './ExportNotice';
import { getPresetRange, type ExportPeriod } from './exportPeriod';
import { readHistoryBounds, sumSelection } from './exportRepository';
import { FormatPicker } from './FormatPicker';
import { PeriodFields } from './PeriodFields';
import { MAX_LISTED_SESSIONS } from './report/reportSummary';
import { strings } from './strings';
import { useExport } from './useExport';

function usePeriodRange(period: ExportPeriod): TimeRange {
  const today = useToday();
  const weekStart = useWeekStart();
  const { data: historyBounds = null } = useDatabaseQuery({
    queryKey: ['historyBounds'],
    tables: [sessions],
    read: readHistoryBounds,
  });
  if (typeof period !== 'string') return period;
  return getPresetRange(period, { today, weekStart, historyBounds });
}

export function ExportScreen(): ReactElement {
  const [period, setPeriod] = useState<ExportPeriod>('thisMonth');
  const [filter, setFilter] = useTagFilter();
  const [format, setFormat] = useState<ExportFormat>('csv');
  const range = usePeriodRange(period);
  const totalsQuery = useDatabaseQuery({
    queryKey: ['exportTotals', range, filter],
    tables: [sessions, tags],
    read: (tx) => sumSelection(tx, { range, filter }),
    keepsPreviousData: true,
  });
  const { status, startExport } = useExport({ format, range, filter });
  const sessionCount = totalsQuery.data?.sessionCount ?? 0;
  const hasDailyTotals = format === 'pdf' && sessionCount > MAX_LISTED_SESSIONS;

  return (
    <StackScreen
      title={strings.title}
      parentHref="/settings"
      footer={
        <>
          <ExportNotice status={status} totalsQuery={totalsQuery} />
          <Button
            label={strings.submit(strings.formats[format].name)}
            icon={Share}
            disabled={sessionCount === 0}
            loading={status.kind === 'working'}
            onPress={startExport}
          />
        </>
      }
    >
      <Columns
        start={<PeriodFields period={period} range={range} onChange={setPeriod} />}
        end={
          <>
            <Section title={strings.filter}>
              <Row
                title={strings.tag}
                trailing={<TagFilterChip value={filter} onChange={setFilter} surface="card" />}
              />
            </Section>
            <FormatPicker
              value={format}
              footer={hasDailyTotals ? strings.dailyTotalsHint(MAX_LISTED_SESSIONS) : undefined}
              onChange={setFormat}
            />
          </>
        }
      />
    </StackScreen>
  );
}
